package geodata

import (
	"bufio"
	"compress/gzip"
	"encoding/gob"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"github.com/google/renameio/v2"

	"porukam/server/internal/geodata/routing"
	"porukam/server/internal/geodata/search"
)

// FormatVersion identifies the layout of File. Increment it when File or a type inside it changes.
const FormatVersion = 5

// headerFormat is the first line of a dataset file. A gzip stream with the sections of File follows.
const headerFormat = "porukam-geodata %d\n"

// Errors of ReadFile and LoadCatalog.
var (
	ErrCorruptFile   = errors.New("dataset is corrupt")
	ErrFormatVersion = errors.New("dataset has another format version")
)

// File is the stored form of a Dataset.
type File struct {
	CityID       string
	IsDemo       bool
	ImportedAt   time.Time
	RoadCount    int
	AddressCount int
	Graph        *routing.Graph
	Entries      []search.Entry
}

// GetFilePath returns the path of a city's dataset in directory.
func GetFilePath(directory, cityID string) string {
	return filepath.Join(directory, cityID+".geodata")
}

// WriteFile replaces the city's dataset atomically: after a failure or a crash the previous one is intact.
func WriteFile(directory string, file *File) error {
	path := GetFilePath(directory, file.CityID)
	pendingFile, err := renameio.NewPendingFile(path, renameio.WithTempDir(directory), renameio.WithPermissions(0o644))
	if err != nil {
		return fmt.Errorf("create %s: %w", path, err)
	}
	defer func() { _ = pendingFile.Cleanup() }()

	if err := encodeFile(pendingFile, file); err != nil {
		return fmt.Errorf("write %s: %w", path, err)
	}
	if err := pendingFile.CloseAtomicallyReplace(); err != nil {
		return fmt.Errorf("replace %s: %w", path, err)
	}
	return nil
}

// ReadFile reads the city's dataset. The error wraps fs.ErrNotExist when there is none.
func ReadFile(directory, cityID string) (*File, error) {
	path := GetFilePath(directory, cityID)
	input, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("open dataset: %w", err)
	}
	defer input.Close()

	file, err := decodeFile(bufio.NewReader(input))
	if err != nil {
		return nil, fmt.Errorf("read %s: %w; run `porukam geodata import --city %s` again", path, err, cityID)
	}
	if file.CityID != cityID {
		return nil, fmt.Errorf("read %s: the dataset is for city %q, expected %q", path, file.CityID, cityID)
	}
	return file, nil
}

func encodeFile(output io.Writer, file *File) error {
	if _, err := fmt.Fprintf(output, headerFormat, FormatVersion); err != nil {
		return err
	}
	// gzip is here for its checksum. Decompression would dominate the load time.
	compressor, err := gzip.NewWriterLevel(output, gzip.NoCompression)
	if err != nil {
		return err
	}
	encoder := gob.NewEncoder(compressor)
	for _, section := range file.listSections() {
		if err := section.encode(encoder); err != nil {
			return err
		}
	}
	return compressor.Close()
}

func decodeFile(input *bufio.Reader) (*File, error) {
	var version int
	if _, err := fmt.Fscanf(input, headerFormat, &version); err != nil {
		return nil, fmt.Errorf("%w: invalid header: %w", ErrCorruptFile, err)
	}
	if version != FormatVersion {
		return nil, fmt.Errorf("%w: found %d, expected %d", ErrFormatVersion, version, FormatVersion)
	}
	decompressor, err := gzip.NewReader(input)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorruptFile, err)
	}
	file, decoder := newEmptyFile(), gob.NewDecoder(decompressor)
	for _, section := range file.listSections() {
		if err := section.decode(decoder); err != nil {
			return nil, fmt.Errorf("%w: %w", ErrCorruptFile, err)
		}
	}
	// gzip verifies its checksum only at the end of the stream.
	if _, err := io.ReadAll(decompressor); err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorruptFile, err)
	}
	return file, nil
}
