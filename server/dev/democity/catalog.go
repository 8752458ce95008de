// Package democity generates a fictional town for each city that has no real dataset.
// Only the centre, stations, airports and nearby settlements are real.
package democity

import (
	"context"
	"crypto/sha256"
	"embed"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/importer"
)

//go:embed cities.json
var citiesJSON []byte

// sourceFiles name the cache, so that a change to the generator never meets datasets of the previous one.
//
//go:embed *.go cities.json
var sourceFiles embed.FS

// cityFacts is one element of cities.json. The river's bearing and distance are measured from the centre.
type cityFacts struct {
	ID              string     `json:"id"`
	RiverBearingDeg float64    `json:"riverBearingDeg"`
	RiverDistanceM  float64    `json:"riverDistanceM"`
	Landmarks       []landmark `json:"landmarks"`
}

// LoadCatalog returns the real datasets in geodataDirectory, which may be "", plus a demo dataset for each of cityIDs
// that has none, or for every such city when cityIDs is empty. Demo datasets are cached in cacheDirectory, which
// several processes may share.
func LoadCatalog(cacheDirectory, geodataDirectory string, cityIDs ...string) (geodata.Catalog, error) {
	var realCatalog geodata.Catalog
	if geodataDirectory != "" {
		var err error
		if realCatalog, err = geodata.LoadCatalog(geodataDirectory); err != nil {
			return nil, err
		}
	}
	if len(cityIDs) == 0 {
		for _, area := range geodata.ListAreas() {
			cityIDs = append(cityIDs, area.CityID)
		}
	}

	demoCatalogs := make([]geodata.Catalog, len(cityIDs))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, cityID := range cityIDs {
		if realCatalog[cityID] == nil {
			group.Go(func() error {
				directory, err := EnsureDataset(cacheDirectory, cityID)
				if err != nil {
					return err
				}
				demoCatalogs[index], err = geodata.LoadCatalog(directory)
				return err
			})
		}
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}

	catalog := geodata.Catalog{}
	for _, part := range append(demoCatalogs, realCatalog) {
		maps.Copy(catalog, part)
	}
	return catalog, nil
}

// EnsureDataset generates a demo city unless it is cached, and returns the directory of its dataset file.
// It needs no lock: the importer writes atomically, and every process generates the same city.
func EnsureDataset(cacheDirectory, cityID string) (string, error) {
	cacheKey, err := computeCacheKey()
	if err != nil {
		return "", err
	}
	directory := filepath.Join(cacheDirectory, cacheKey, cityID)
	if _, err := os.Stat(geodata.GetFilePath(directory, cityID)); errors.Is(err, fs.ErrNotExist) {
		if err := importCity(directory, cityID); err != nil {
			return "", fmt.Errorf("generate demo city %q: %w", cityID, err)
		}
	}
	return directory, nil
}

func importCity(directory, cityID string) error {
	area, facts, err := findCity(cityID)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return err
	}
	data := convertToOSM(generateTown(area.Center, facts), area.Name)
	_, err = importer.Import(context.Background(), importer.Options{
		Areas:           []geodata.Area{area},
		Sources:         []importer.Source{importer.NewMemorySource("demo "+cityID, data)},
		OutputDirectory: directory,
		IsDemo:          true,
	})
	return err
}

func findCity(cityID string) (geodata.Area, cityFacts, error) {
	var cities []cityFacts
	if err := json.Unmarshal(citiesJSON, &cities); err != nil {
		return geodata.Area{}, cityFacts{}, fmt.Errorf("parse cities.json: %w", err)
	}
	area, isFound := geodata.FindArea(cityID)
	factsIndex := slices.IndexFunc(cities, func(facts cityFacts) bool { return facts.ID == cityID })
	if !isFound || factsIndex < 0 {
		return geodata.Area{}, cityFacts{}, fmt.Errorf("unknown city ID %q", cityID)
	}
	return area, cities[factsIndex], nil
}

func computeCacheKey() (string, error) {
	files, err := sourceFiles.ReadDir(".")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, file := range files {
		content, err := sourceFiles.ReadFile(file.Name())
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("v%d-%x", geodata.FormatVersion, hash.Sum(nil)[:8]), nil
}
