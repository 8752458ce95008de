package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"runtime/debug"
	"slices"
	"strings"
	"text/tabwriter"

	"github.com/urfave/cli/v3"

	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/importer"
)

const (
	allCities = "all"
	// importMemoryLimitBytes makes the garbage collector work harder instead of letting the heap double.
	importMemoryLimitBytes = 3 << 30
)

func newGeodataCommand() *cli.Command {
	return &cli.Command{
		Name:  "geodata",
		Usage: "Manage the cities' road and address data",
		Commands: []*cli.Command{{
			Name:      "import",
			Usage:     "Build datasets from OpenStreetMap extracts",
			ArgsUsage: "FILE.osm.pbf...",
			Flags: []cli.Flag{
				&cli.StringSliceFlag{Name: "city", Usage: "city `ID`, several IDs separated by commas, or " + allCities, Required: true},
				&cli.StringFlag{Name: "output-directory", Usage: "`DIRECTORY` for the datasets", Sources: cli.EnvVars("GEODATA_DIR"), Required: true},
			},
			Action: importGeodata,
		}},
	}
}

func importGeodata(ctx context.Context, command *cli.Command) error {
	areas, err := selectAreas(command.StringSlice("city"))
	if err != nil {
		return err
	}
	if !command.Args().Present() {
		return errors.New("missing argument: at least one .osm.pbf or .osm file")
	}
	options := importer.Options{Areas: areas, OutputDirectory: command.String("output-directory"), Progress: command.Root().ErrWriter}
	for _, path := range command.Args().Slice() {
		options.Sources = append(options.Sources, importer.NewFileSource(path))
	}
	debug.SetMemoryLimit(importMemoryLimitBytes)
	summaries, err := importer.Import(ctx, options)
	if err != nil {
		return err
	}
	return printImportSummaries(command.Root().Writer, summaries)
}

func selectAreas(cityIDs []string) ([]geodata.Area, error) {
	areas := geodata.ListAreas()
	var knownIDs []string
	for _, area := range areas {
		knownIDs = append(knownIDs, area.CityID)
	}
	isSelected := map[string]bool{}
	for _, cityID := range cityIDs {
		cityID = strings.ToLower(strings.TrimSpace(cityID))
		if cityID != allCities && !slices.Contains(knownIDs, cityID) {
			return nil, fmt.Errorf("unknown city %q, expected %s or one of %s", cityID, allCities, strings.Join(knownIDs, ", "))
		}
		isSelected[cityID] = true
	}
	return slices.DeleteFunc(areas, func(area geodata.Area) bool { return !isSelected[allCities] && !isSelected[area.CityID] }), nil
}

func printImportSummaries(output io.Writer, summaries []importer.Summary) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	_, _ = fmt.Fprintln(table, "CITY\tROADS\tADDRESSES\tPLACES\tFILE")
	for _, summary := range summaries {
		_, _ = fmt.Fprintf(table, "%s\t%d\t%d\t%d\t%s\n", summary.CityID, summary.RoadCount, summary.AddressCount, summary.PlaceCount, summary.Path)
	}
	return table.Flush()
}
