package driver

import (
	"bytes"
	"encoding/binary"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
)

const (
	jpegStartMarker = "\xFF\xD8"
	jpegEndMarker   = "\xFF\xD9"
	pngEndChunk     = "IEND\xAE\x42\x60\x82"
)

// detectImageFormat returns "jpeg" or "png", and whether content has that format's header and end marker.
// It decodes no pixels, because a file of a few kilobytes can expand to gigabytes. Cameras append data after the end marker.
func detectImageFormat(content []byte) (format string, isComplete bool) {
	_, format, err := image.DecodeConfig(bytes.NewReader(content))
	switch {
	case err == nil && format == "jpeg":
		return format, bytes.Contains(skipJPEGMetadata(content), []byte(jpegEndMarker))
	case err == nil && format == "png":
		return format, bytes.Contains(content, []byte(pngEndChunk))
	default:
		return "", false
	}
}

// skipJPEGMetadata skips the segments APP0 to APP15, in which a thumbnail has its own end marker.
// A segment starts with 0xFF, its type and its length, which excludes the first two bytes.
func skipJPEGMetadata(content []byte) []byte {
	rest := content[len(jpegStartMarker):]
	for len(rest) >= 4 && rest[0] == 0xFF && rest[1]&0xF0 == 0xE0 {
		segmentSize := 2 + int(binary.BigEndian.Uint16(rest[2:]))
		rest = rest[min(segmentSize, len(rest)):]
	}
	return rest
}
