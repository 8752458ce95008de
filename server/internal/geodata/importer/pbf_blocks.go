package importer

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"

	"github.com/paulmach/protoscan"
)

// checkPBFBlocks verifies that the last block of a PBF file ends where the file does. It reads only the block
// headers, so an interrupted download fails at once. osmpbf itself takes some truncations for the end of the file.
//
// A block is a 4-byte header size, the header, and as many bytes as the header's datasize field says.
func checkPBFBlocks(file io.ReaderAt, fileSize int64) error {
	const prefixSize, maxHeaderSize = 4, 64 * 1024
	for offset := int64(0); offset < fileSize; {
		prefix := make([]byte, prefixSize)
		if _, err := file.ReadAt(prefix, offset); err != nil {
			return fmt.Errorf("block at byte %d: %w", offset, err)
		}
		headerSize := int64(binary.BigEndian.Uint32(prefix))
		if headerSize > maxHeaderSize {
			return fmt.Errorf("block at byte %d: not a PBF block", offset)
		}
		header := make([]byte, headerSize)
		if _, err := file.ReadAt(header, offset+prefixSize); err != nil {
			return fmt.Errorf("block at byte %d: %w", offset, err)
		}
		dataSize, err := parseDataSize(header)
		if err != nil {
			return fmt.Errorf("block at byte %d: %w", offset, err)
		}
		offset += prefixSize + headerSize + int64(dataSize)
		if offset > fileSize {
			return fmt.Errorf("file has %d bytes, expected at least %d", fileSize, offset)
		}
	}
	return nil
}

func parseDataSize(header []byte) (uint32, error) {
	const dataSizeFieldNumber = 3
	message := protoscan.New(header)
	for message.Next() {
		if message.FieldNumber() == dataSizeFieldNumber {
			return message.Uint32()
		}
		message.Skip()
	}
	return 0, errors.New("header has no datasize field")
}
