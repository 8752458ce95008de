package main

import (
	"bytes"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geodata"
)

const obninskExtractPath = "../../internal/geodata/importer/testdata/town.pbf"

func runGeodataImport(t *testing.T, arguments ...string) (output string, err error) {
	var buffer bytes.Buffer
	command := newGeodataCommand()
	command.Writer, command.ErrWriter = &buffer, io.Discard
	err = command.Run(t.Context(), append([]string{"geodata", "import"}, arguments...))
	return buffer.String(), err
}

func TestGeodataImportWritesADatasetAndPrintsItsSummary(t *testing.T) {
	directory := t.TempDir()

	output, err := runGeodataImport(t, "--city", "Obninsk", "--output-directory", directory, obninskExtractPath)

	require.NoError(t, err)
	assert.Regexp(t, `obninsk +2 +1 +1 `, output)
	assert.FileExists(t, geodata.GetFilePath(directory, "obninsk"))
}

func TestGeodataImportNamesTheCauseOfAFailure(t *testing.T) {
	for expectedMessage, arguments := range map[string][]string{
		`unknown city "moscow"`:            {"--city", "moscow", obninskExtractPath},
		"missing argument":                 {"--city", "obninsk"},
		"no road in the zone of ryazan":    {"--city", "obninsk,ryazan", obninskExtractPath},
		"no road in the zone of volgograd": {"--city", "all", obninskExtractPath},
	} {
		_, err := runGeodataImport(t, append([]string{"--output-directory", t.TempDir()}, arguments...)...)

		assert.ErrorContains(t, err, expectedMessage)
	}
}
