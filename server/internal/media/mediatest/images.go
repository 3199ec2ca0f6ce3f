// Package mediatest builds image files for tests and benchmarks.
package mediatest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

// GPSMarker is the location text that AddEXIF writes.
const GPSMarker = "GPS 59.3293N 18.0686E"

// EncodeJPEG returns a JPEG whose left half is red and whose right half is blue.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	canvas := imaging.Paste(
		imaging.New(width, height, color.NRGBA{B: 255, A: 255}),
		imaging.New(width/2, height, color.NRGBA{R: 255, A: 255}),
		image.Point{},
	)
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, canvas, imaging.JPEG))
	return encoded.Bytes()
}

// AddEXIF inserts an EXIF segment with the orientation tag, GPSMarker and the end marker of an
// embedded thumbnail.
func AddEXIF(jpeg []byte, orientation byte) []byte {
	payload := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01"),
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0},
		[]byte(GPSMarker+"\xff\xd9"),
	)
	header := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2)) //nolint:gosec // The payload has a fixed small size.
	return slices.Concat(jpeg[:2], header, payload, jpeg[2:])
}

// DeclareSize returns a copy of a JPEG from EncodeJPEG whose header declares other dimensions.
func DeclareSize(jpeg []byte, width, height uint16) []byte {
	modified := slices.Clone(jpeg)
	frameOffset := bytes.Index(modified, []byte{0xFF, 0xC0})
	binary.BigEndian.PutUint16(modified[frameOffset+5:], height)
	binary.BigEndian.PutUint16(modified[frameOffset+7:], width)
	return modified
}
