package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/jonboulle/clockwork"
	"github.com/urfave/cli/v3"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/term"

	"porukam/server/internal/auth"
	"porukam/server/internal/operator"
)

func newOperatorCommand() *cli.Command {
	return &cli.Command{
		Name:        "operator",
		Usage:       "manage the accounts of the console",
		Description: "A password is typed at a prompt, or read from the first line of standard input.",
		Commands: []*cli.Command{
			{
				Name:   "create",
				Usage:  "create an operator",
				Flags:  []cli.Flag{newLoginFlag(), &cli.StringFlag{Name: "name", Usage: "shown beside the operator's actions", Required: true}},
				Action: newOperatorAction(createOperator, "created"),
			},
			{
				Name:   "set-password",
				Usage:  "replace an operator's password and end their sessions",
				Flags:  []cli.Flag{newLoginFlag()},
				Action: newOperatorAction(setOperatorPassword, "has a new password"),
			},
			{
				Name:   "disable",
				Usage:  "end an operator's sessions and refuse their sign-in until set-password",
				Flags:  []cli.Flag{newLoginFlag()},
				Action: newOperatorAction(disableOperator, "disabled"),
			},
		},
	}
}

func newLoginFlag() cli.Flag {
	return &cli.StringFlag{Name: "login", Usage: "what the operator signs in with", Required: true}
}

func newOperatorAction(run func(context.Context, *operator.Service, *cli.Command) error, outcome string) cli.ActionFunc {
	return func(ctx context.Context, command *cli.Command) error {
		if command.Args().Present() {
			return errors.New("the command takes no arguments; quote a name with spaces, and pass a password on standard input")
		}
		db, err := openDatabase(ctx)
		if err != nil {
			return err
		}
		defer db.Close()
		operators := &operator.Service{DB: db, Clock: clockwork.NewRealClock(), AuthConfig: auth.Config{BcryptCost: bcrypt.DefaultCost}}
		if err := run(ctx, operators, command); err != nil {
			return err
		}
		_, err = fmt.Fprintf(command.Root().Writer, "operator %s %s\n", command.String("login"), outcome)
		return err
	}
}

func createOperator(ctx context.Context, operators *operator.Service, command *cli.Command) error {
	password, err := readPassword(ctx, command.Root().Reader)
	if err != nil {
		return err
	}
	return operators.CreateOperator(ctx, command.String("login"), command.String("name"), password)
}

func setOperatorPassword(ctx context.Context, operators *operator.Service, command *cli.Command) error {
	password, err := readPassword(ctx, command.Root().Reader)
	if err != nil {
		return err
	}
	return operators.SetPassword(ctx, command.String("login"), password)
}

func disableOperator(ctx context.Context, operators *operator.Service, command *cli.Command) error {
	return operators.DisableOperator(ctx, command.String("login"))
}

func readPassword(ctx context.Context, input io.Reader) (string, error) {
	if file, isFile := input.(*os.File); isFile && term.IsTerminal(int(file.Fd())) {
		return promptForPassword(ctx, int(file.Fd()))
	}
	line, err := bufio.NewReader(input).ReadString('\n')
	if err != nil && !errors.Is(err, io.EOF) {
		return "", err
	}
	return strings.TrimRight(line, "\r\n"), nil
}

func promptForPassword(ctx context.Context, terminalDescriptor int) (string, error) {
	var entries [2]string
	for index, prompt := range []string{"Password: ", "Repeat the password: "} {
		fmt.Fprint(os.Stderr, prompt)
		entry, err := readHiddenLine(ctx, terminalDescriptor)
		fmt.Fprintln(os.Stderr)
		if err != nil {
			return "", err
		}
		entries[index] = entry
	}
	if entries[0] != entries[1] {
		return "", errors.New("the two passwords differ")
	}
	return entries[0], nil
}

// readHiddenLine also returns when ctx ends, as it does on Ctrl-C, which term.ReadPassword ignores.
func readHiddenLine(ctx context.Context, terminalDescriptor int) (string, error) {
	state, err := term.GetState(terminalDescriptor)
	if err != nil {
		return "", err
	}
	var line []byte
	readErrors := make(chan error, 1)
	go func() {
		var err error
		line, err = term.ReadPassword(terminalDescriptor)
		readErrors <- err
	}()
	select {
	case err := <-readErrors:
		return string(line), err
	case <-ctx.Done():
		return "", errors.Join(ctx.Err(), term.Restore(terminalDescriptor, state))
	}
}
