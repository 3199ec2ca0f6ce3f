package media

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"io"
	"slices"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/media/mediatest"
)

const orientationRotateClockwise = 6

func processUpload(t *testing.T, upload []byte) (image.Image, []byte) {
	t.Helper()
	processed, err := NewProcessor().Process(t.Context(), bytes.NewReader(upload))
	require.NoError(t, err)
	decoded, format, err := image.Decode(bytes.NewReader(processed))
	require.NoError(t, err)
	require.Equal(t, "jpeg", format)
	return decoded, processed
}

func encodeBlank(t testing.TB, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, imaging.New(40, 30, color.Transparent), format))
	return encoded.Bytes()
}

func newExhaustedProcessor(t *testing.T) *Processor {
	t.Helper()
	processor := NewProcessor()
	require.True(t, processor.decodeBudget.TryAcquire(decodePixelBudget))
	return processor
}

func TestProcessScalesTheLongEdgeTo2048Pixels(t *testing.T) {
	actual, _ := processUpload(t, mediatest.EncodeJPEG(t, 100, 4096))

	require.Equal(t, image.Pt(50, 2048), actual.Bounds().Size())
}

func TestProcessDoesNotEnlarge(t *testing.T) {
	actual, _ := processUpload(t, mediatest.EncodeJPEG(t, 64, 48))

	require.Equal(t, image.Pt(64, 48), actual.Bounds().Size())
}

func TestProcessAppliesTheEXIFOrientation(t *testing.T) {
	actual, _ := processUpload(t, mediatest.AddEXIF(mediatest.EncodeJPEG(t, 64, 48), orientationRotateClockwise))

	require.Equal(t, image.Pt(48, 64), actual.Bounds().Size())
	red, _, blue, _ := actual.At(40, 4).RGBA()
	require.Greater(t, red, blue, "the red left half must become the top half")
}

func TestProcessStripsMetadata(t *testing.T) {
	_, actual := processUpload(t, mediatest.AddEXIF(mediatest.EncodeJPEG(t, 64, 48), 1))

	require.NotContains(t, string(actual), "Exif")
	require.NotContains(t, string(actual), mediatest.GPSMarker)
}

func TestProcessFlattensTransparencyOntoWhite(t *testing.T) {
	actual, _ := processUpload(t, encodeBlank(t, imaging.PNG))

	require.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(actual.At(5, 5)))
}

func TestProcessAcceptsDataAfterTheEndMarker(t *testing.T) {
	actual, _ := processUpload(t, slices.Concat(mediatest.EncodeJPEG(t, 64, 48), []byte("motion photo video")))

	require.Equal(t, image.Pt(64, 48), actual.Bounds().Size())
}

func TestProcessRefusesBeforeDecoding(t *testing.T) {
	jpeg, png := mediatest.EncodeJPEG(t, 640, 480), encodeBlank(t, imaging.PNG)
	cases := map[string]struct {
		upload   []byte
		expected error
	}{
		"empty file":                    {nil, ErrNotAnImage},
		"text":                          {[]byte("<html></html>"), ErrNotAnImage},
		"TIFF":                          {encodeBlank(t, imaging.TIFF), ErrNotAnImage},
		"truncated JPEG header":         {jpeg[:40], ErrDamagedImage},
		"truncated JPEG":                {jpeg[:len(jpeg)-100], ErrDamagedImage},
		"truncated JPEG with thumbnail": {mediatest.AddEXIF(jpeg[:len(jpeg)-100], 1), ErrDamagedImage},
		"truncated PNG":                 {png[:len(png)-5], ErrDamagedImage},
		"more than 20 MB":               {slices.Concat(jpeg, make([]byte, MaxUploadBytes)), ErrTooManyBytes},
		"more than 50 megapixels":       {mediatest.DeclareSize(jpeg, 10_000, 5_001), ErrTooManyPixels},
	}
	// A decode would fail with context.Canceled.
	canceledContext, cancel := context.WithCancel(t.Context())
	cancel()

	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, actual := newExhaustedProcessor(t).Process(canceledContext, bytes.NewReader(testCase.upload))

			require.ErrorIs(t, actual, testCase.expected)
		})
	}
}

func TestProcessWaitsForTheDecodeBudget(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	_, actual := newExhaustedProcessor(t).Process(ctx, bytes.NewReader(mediatest.EncodeJPEG(t, 64, 48)))

	require.ErrorIs(t, actual, context.DeadlineExceeded)
}

func FuzzInspectImageAcceptsOnlyAllowedSizes(f *testing.F) {
	f.Add(mediatest.AddEXIF(mediatest.EncodeJPEG(f, 16, 16), 1))
	f.Add(mediatest.DeclareSize(mediatest.EncodeJPEG(f, 16, 16), 0, 16))
	f.Add(encodeBlank(f, imaging.PNG))

	f.Fuzz(func(t *testing.T, upload []byte) {
		pixelCount, err := inspectImage(io.NewSectionReader(bytes.NewReader(upload), 0, int64(len(upload))))

		require.Equal(t, err == nil, pixelCount > 0 && pixelCount <= MaxUploadPixels)
	})
}
