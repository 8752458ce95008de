package releasetest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"porukam/server/dev/democity"
	"porukam/server/dev/testserver"
	"porukam/server/internal/geodata"
)

var binaryPath, demoDatasetDirectory string

// TestMain puts the production binary and a dataset into a directory outside the checkout.
func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "porukam-release-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)

	binaryPath = filepath.Join(directory, "porukam")
	build := exec.Command("go", "build", "-race=false", "-o", binaryPath, "porukam/server/cmd/porukam")
	build.Env = append(os.Environ(), "CGO_ENABLED=0")
	if output, err := build.CombinedOutput(); err != nil {
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	if err := writeDataset(directory); err != nil {
		panic(err)
	}
	m.Run()
}

// writeDataset copies the demo city without its demo mark, which production would refuse.
func writeDataset(directory string) (err error) {
	if demoDatasetDirectory, err = democity.EnsureDataset(testserver.GetDemoDirectory(), testserver.CityID); err != nil {
		return err
	}
	file, err := geodata.ReadFile(demoDatasetDirectory, testserver.CityID)
	if err != nil {
		return err
	}
	file.IsDemo = false
	return geodata.WriteFile(directory, file)
}
