// Package geodata stores and loads the datasets: each city's roads, addresses and points of interest.
package geodata

import (
	"errors"
	"io/fs"
	"runtime"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"porukam/server/internal/geodata/routing"
	"porukam/server/internal/geodata/search"
)

// Dataset is one city's data, ready for queries. It is safe for concurrent use.
type Dataset struct {
	CityID       string
	IsDemo       bool
	ImportedAt   time.Time
	RoadCount    int
	AddressCount int
	Router       *routing.Router
	Places       *search.Index
}

// Catalog holds the datasets by city ID. A city with no dataset is absent.
type Catalog map[string]*Dataset

// LoadCatalog loads the dataset of every city that has a file in directory.
func LoadCatalog(directory string) (Catalog, error) {
	catalog := Catalog{}
	var catalogMutex sync.Mutex
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, area := range ListAreas() {
		group.Go(func() error {
			file, err := ReadFile(directory, area.CityID)
			if errors.Is(err, fs.ErrNotExist) {
				return nil
			}
			if err != nil {
				return err
			}
			dataset := newDataset(area, file)
			// Without this, the garbage of all loads would double the heap before the collector ran.
			runtime.GC()
			catalogMutex.Lock()
			defer catalogMutex.Unlock()
			catalog[area.CityID] = dataset
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return catalog, nil
}

func newDataset(area Area, file *File) *Dataset {
	return &Dataset{
		CityID:       file.CityID,
		IsDemo:       file.IsDemo,
		ImportedAt:   file.ImportedAt,
		RoadCount:    file.RoadCount,
		AddressCount: file.AddressCount,
		Router:       routing.NewRouter(file.Graph),
		Places:       search.NewIndex(area.Name, file.Entries),
	}
}
