package media

import (
	"bufio"
	"encoding/binary"
	"fmt"
	"image"
	"io"
)

const (
	jpegMarkerPrefix = 0xFF
	jpegStartOfScan  = 0xDA
	jpegEndOfImage   = 0xD9

	jpegSignatureBytes = 2
	pngSignatureBytes  = 8
	pngChecksumBytes   = 4
)

// endFinders holds, for each accepted format, the function that fails on a truncated file.
var endFinders = map[string]func(*bufio.Reader) error{
	"jpeg": findJPEGEnd,
	"png":  findPNGEnd,
}

// inspectImage checks format, dimensions and completeness without decoding any pixel, and returns
// the pixel count.
func inspectImage(file *io.SectionReader) (int64, error) {
	config, format, err := image.DecodeConfig(file)
	findEnd, isAccepted := endFinders[format]
	if !isAccepted {
		return 0, ErrNotAnImage
	}
	if err != nil {
		return 0, fmt.Errorf("%w: %w", ErrDamagedImage, err)
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount == 0 {
		return 0, fmt.Errorf("%w: dimensions are %dx%d", ErrDamagedImage, config.Width, config.Height)
	}
	if pixelCount > MaxUploadPixels {
		return 0, ErrTooManyPixels
	}
	if err := findEnd(bufio.NewReader(io.NewSectionReader(file, 0, file.Size()))); err != nil {
		return 0, fmt.Errorf("%w: no end marker: %w", ErrDamagedImage, err)
	}
	return pixelCount, nil
}

// findJPEGEnd reads up to the end-of-image marker. It skips the header segments by their lengths,
// because an EXIF thumbnail has an end marker of its own.
func findJPEGEnd(reader *bufio.Reader) error {
	if _, err := reader.Discard(jpegSignatureBytes); err != nil {
		return err
	}
	for isInHeader := true; ; {
		marker, err := readJPEGMarker(reader)
		if err != nil || marker == jpegEndOfImage {
			return err
		}
		if isInHeader {
			if err := skipJPEGSegment(reader); err != nil {
				return err
			}
			isInHeader = marker != jpegStartOfScan
		}
	}
}

func readJPEGMarker(reader *bufio.Reader) (byte, error) {
	for previous := byte(0); ; {
		current, err := reader.ReadByte()
		if err != nil {
			return 0, err
		}
		if previous == jpegMarkerPrefix && current != jpegMarkerPrefix && current != 0 {
			return current, nil
		}
		previous = current
	}
}

func skipJPEGSegment(reader *bufio.Reader) error {
	var length uint16
	if err := binary.Read(reader, binary.BigEndian, &length); err != nil {
		return err
	}
	_, err := reader.Discard(int(length) - binary.Size(length))
	return err
}

// findPNGEnd reads chunks up to IEND.
func findPNGEnd(reader *bufio.Reader) error {
	if _, err := reader.Discard(pngSignatureBytes); err != nil {
		return err
	}
	for {
		var header struct {
			Length uint32
			Type   [4]byte
		}
		if err := binary.Read(reader, binary.BigEndian, &header); err != nil {
			return err
		}
		if _, err := reader.Discard(int(header.Length) + pngChecksumBytes); err != nil {
			return err
		}
		if string(header.Type[:]) == "IEND" {
			return nil
		}
	}
}
