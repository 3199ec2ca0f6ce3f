// Package media validates and re-encodes uploaded images, and stores them on disk or in S3.
package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"io"
	"os"
	"runtime"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"
)

// Limits on an upload and on the stored image.
const (
	MaxUploadBytes  = 20 << 20
	MaxUploadPixels = 50_000_000
	MaxEdgePixels   = 2048
)

const (
	jpegQuality = 88
	// decodePixelBudget is the number of source pixels that may be in memory at once: four
	// 2048 px images from the app, or one larger image. A pixel costs 9 to 22 bytes at the peak.
	decodePixelBudget = 4 * MaxEdgePixels * MaxEdgePixels
	// minDecodeWeight limits the number of small images that are decoded at once.
	minDecodeWeight = decodePixelBudget / 16
)

// Reasons for refusing an upload.
var (
	ErrTooManyBytes  = errors.New("upload exceeds MaxUploadBytes")
	ErrTooManyPixels = errors.New("image exceeds MaxUploadPixels")
	ErrNotAnImage    = errors.New("upload is not a JPEG or PNG image")
	ErrDamagedImage  = errors.New("image is truncated or corrupt")
)

// Processor converts uploads within a fixed memory budget. It is safe for concurrent use.
type Processor struct {
	decodeBudget *semaphore.Weighted
}

// NewProcessor returns a Processor. One process shares one Processor.
func NewProcessor() *Processor {
	return &Processor{decodeBudget: semaphore.NewWeighted(decodePixelBudget)}
}

// Process applies the upload's EXIF orientation, scales it to MaxEdgePixels or less and encodes
// it as JPEG without metadata. The upload waits for the decode budget in a temporary file.
func (p *Processor) Process(ctx context.Context, upload io.Reader) ([]byte, error) {
	file, err := os.CreateTemp("", "woolwren-upload-*")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	defer file.Close()
	// An unlinked file stays readable while it is open, and a crash cannot leave it behind.
	if err := os.Remove(file.Name()); err != nil {
		return nil, fmt.Errorf("unlink temporary file: %w", err)
	}

	byteCount, err := io.Copy(file, io.LimitReader(upload, MaxUploadBytes+1))
	if err != nil {
		return nil, fmt.Errorf("receive upload: %w", err)
	}
	if byteCount > MaxUploadBytes {
		return nil, ErrTooManyBytes
	}
	pixelCount, err := inspectImage(io.NewSectionReader(file, 0, byteCount))
	if err != nil {
		return nil, err
	}

	weight := min(max(pixelCount, minDecodeWeight), decodePixelBudget)
	if err := p.decodeBudget.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait for decode budget: %w", err)
	}
	defer p.decodeBudget.Release(weight)
	if weight > decodePixelBudget/2 {
		// Without a collection, this image's buffers would still be resident during the next decode.
		defer runtime.GC()
	}
	return convertImage(io.NewSectionReader(file, 0, byteCount))
}

func convertImage(source io.Reader) ([]byte, error) {
	decoded, err := imaging.Decode(source, imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrDamagedImage, err)
	}
	scaled := imaging.Fit(decoded, MaxEdgePixels, MaxEdgePixels, imaging.CatmullRom)
	size := scaled.Bounds().Size()
	if !scaled.Opaque() {
		scaled = imaging.Overlay(imaging.New(size.X, size.Y, color.White), scaled, image.Point{}, 1)
	}
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, scaled, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}
