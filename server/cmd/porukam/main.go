// Command porukam is the production server and its maintenance commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	// The binary carries the cities' time zones, so the host needs none.
	_ "time/tzdata"

	"github.com/urfave/cli/v3"
)

func main() {
	command := &cli.Command{
		Name:     "porukam",
		Usage:    "the Porukam taxi server",
		Commands: []*cli.Command{newServeCommand(), newMigrateCommand(), newGeodataCommand(), newOperatorCommand()},
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := command.Run(ctx, os.Args)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "porukam:", err)
		os.Exit(1)
	}
}
