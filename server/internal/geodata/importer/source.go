package importer

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"runtime"
	"strings"
	"time"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
	"github.com/paulmach/osm/osmxml"
	"github.com/schollz/progressbar/v3"
)

// Errors of Import about one source.
var (
	ErrUnknownFileType = errors.New("unknown file type, expected .osm.pbf or .osm")
	ErrEmptySource     = errors.New("file is empty or holds no OpenStreetMap ways")
	ErrCorruptSource   = errors.New("file is truncated or corrupt")
)

// Source is OpenStreetMap data that can be read several times.
type Source struct {
	name string
	// data is nil for a file, whose path is name.
	data *osm.OSM
}

// NewFileSource returns the source for an .osm.pbf or .osm file.
func NewFileSource(path string) Source {
	return Source{name: path}
}

// NewMemorySource returns the source for data. Messages refer to it by name.
func NewMemorySource(name string, data *osm.OSM) Source {
	return Source{name: name, data: data}
}

// visitor receives the objects of one pass. Objects whose function is nil are skipped.
type visitor struct {
	visitNode     func(*osm.Node)
	visitWay      func(*osm.Way)
	visitRelation func(*osm.Relation)
	// isNodeNeeded lets the PBF decoders drop nodes that visitNode would ignore. It runs concurrently.
	isNodeNeeded func(*osm.Node) bool
}

func (v visitor) visitObject(object osm.Object) {
	switch object := object.(type) {
	case *osm.Node:
		if v.visitNode != nil {
			v.visitNode(object)
		}
	case *osm.Way:
		if v.visitWay != nil {
			v.visitWay(object)
		}
	case *osm.Relation:
		if v.visitRelation != nil {
			v.visitRelation(object)
		}
	}
}

// validate finds the errors that need no decoding, so that a bad last argument fails at once.
func (s Source) validate() error {
	if s.data != nil {
		return nil
	}
	file, size, err := s.openFile()
	if err != nil {
		return err
	}
	defer file.Close()
	switch {
	case !s.hasExtension(".pbf") && !s.hasExtension(".osm"):
		return fmt.Errorf("%s: %w", s.name, ErrUnknownFileType)
	case size == 0:
		return fmt.Errorf("%s: %w", s.name, ErrEmptySource)
	case s.hasExtension(".pbf"):
		if err := checkPBFBlocks(file, size); err != nil {
			return fmt.Errorf("%s: %w: %w", s.name, ErrCorruptSource, err)
		}
	}
	return nil
}

func (s Source) openFile() (file *os.File, size int64, err error) {
	info, err := os.Stat(s.name)
	if err == nil {
		file, err = os.Open(s.name)
	}
	if err != nil {
		return nil, 0, fmt.Errorf("open extract: %w", err)
	}
	return file, info.Size(), nil
}

func (s Source) hasExtension(extension string) bool {
	return strings.EqualFold(filepath.Ext(s.name), extension)
}

// scan passes every object to v. For a file it draws a progress bar with passName on progress.
func (s Source) scan(ctx context.Context, v visitor, progress io.Writer, passName string) error {
	if s.data != nil {
		for _, object := range s.data.Objects() {
			v.visitObject(object)
		}
		return ctx.Err()
	}

	file, size, err := s.openFile()
	if err != nil {
		return err
	}
	defer file.Close()
	bar := newProgressBar(progress, size, passName+" "+filepath.Base(s.name))
	input := progressbar.NewReader(file, bar)

	scanner := s.newScanner(ctx, bufio.NewReader(&input), v)
	defer scanner.Close()
	for scanner.Scan() {
		v.visitObject(scanner.Object())
	}
	if err := ctx.Err(); err != nil {
		return err
	}
	if err := scanner.Err(); err != nil {
		return fmt.Errorf("%s: %w: %w", s.name, ErrCorruptSource, err)
	}
	return nil
}

func (s Source) newScanner(ctx context.Context, input io.Reader, v visitor) osm.Scanner {
	if s.hasExtension(".osm") {
		return osmxml.New(ctx, input)
	}
	scanner := osmpbf.New(ctx, input, runtime.GOMAXPROCS(0))
	scanner.SkipNodes = v.visitNode == nil
	scanner.FilterNode = v.isNodeNeeded
	scanner.SkipWays = v.visitWay == nil
	scanner.SkipRelations = v.visitRelation == nil
	return scanner
}

func newProgressBar(output io.Writer, byteCount int64, description string) *progressbar.ProgressBar {
	return progressbar.NewOptions64(byteCount,
		progressbar.OptionSetWriter(output),
		progressbar.OptionSetDescription(description),
		progressbar.OptionShowBytes(true),
		progressbar.OptionSetWidth(20),
		progressbar.OptionThrottle(time.Second),
		progressbar.OptionOnCompletion(func() { _, _ = fmt.Fprintln(output) }),
	)
}
