// Command samplephoto writes a JPEG to stdout that costs as much to process as a phone camera's:
// it has a similar file size and an EXIF rotation.
package main

import (
	"bytes"
	"flag"
	"image"
	"image/color"
	"image/jpeg"
	"log/slog"
	"math/rand/v2"
	"os"

	"woolwren/server/internal/media/mediatest"
)

const (
	jpegQuality = 90
	// noiseLevels gives about 2.5 bits per pixel at jpegQuality.
	noiseLevels         = 24
	portraitOrientation = 6
)

func main() {
	if err := run(); err != nil {
		slog.Error("sample photo not written", "error", err)
		os.Exit(1)
	}
}

func run() error {
	width := flag.Int("width", 4032, "width in pixels, before the rotation")
	height := flag.Int("height", 3024, "height in pixels, before the rotation")
	flag.Parse()

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, drawNoisyGradient(*width, *height), &jpeg.Options{Quality: jpegQuality}); err != nil {
		return err
	}
	_, err := os.Stdout.Write(mediatest.AddEXIF(encoded.Bytes(), portraitOrientation))
	return err
}

//nolint:gosec // The noise must be repeatable, and each channel is below 256.
func drawNoisyGradient(width, height int) image.Image {
	const gradientLevels = 256 - noiseLevels
	random := rand.New(rand.NewPCG(1, 1))
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			noise := random.IntN(noiseLevels)
			canvas.SetRGBA(x, y, color.RGBA{
				R: uint8(noise + x*gradientLevels/width),
				G: uint8(noise + y*gradientLevels/height),
				B: uint8(noise + gradientLevels/2),
				A: 255,
			})
		}
	}
	return canvas
}
