package fakeravelry

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"image"
	"image/jpeg"
	_ "image/png" // Members can upload PNG files.
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"sync"

	"golang.org/x/image/draw"
)

// photoSizes maps each size variant to its long edge in pixels.
var photoSizes = map[string]int{"square": 75, "thumbnail": 100, "small": 240, "small2": 320, "medium": 500, "medium2": 640, "large": 1600}

// imageShards replace Ravelry's image hosts.
var imageShards = []string{"images4-f", "images4-g"}

type photo struct {
	ID int
	// Image is the name of a seed image without its extension, or a key of Server.uploadedImages.
	Image     string
	Owner     *user
	SortOrder int
	Caption   string
}

// resizedSeedImages caches JPEG bytes by file path and size for all servers of the process.
var resizedSeedImages sync.Map

func (s *Server) registerImageRoutes() {
	// Ravelry serves images from other hosts, so API faults and call counts do not apply.
	s.router.Get("/{shard}/uploads/{owner}/{uploadID}/{filename}", s.serveImage)
	// A post embeds an image by its site-relative path.
	s.router.Get("/uploads/{owner}/{uploadID}/{filename}", s.serveImage)
	s.handleAPI("GET /photos/{id}/sizes.json", s.listPhotoSizes)
}

// buildPhotoURL varies like Ravelry's URLs, so that payloads compress alike: the upload id is
// unrelated to the photo id, and each size is on either of two shards.
func (s *Server) buildPhotoURL(p photo, size string) string {
	uploadID := strconv.Itoa(hashText(strconv.Itoa(p.ID)) % 1_000_000_000)
	shard := imageShards[hashText(uploadID+size)%len(imageShards)]
	return strings.Join([]string{s.config.PublicURL, shard, "uploads", p.Owner.Username, uploadID, p.Image + "_" + size + ".jpg"}, "/")
}

// buildShelvedURL has a digest that no client reads. It replaces the variety that the seed's few
// designers and yarns lack, so that a batch of patterns is as large after gzip as a recorded one.
func (s *Server) buildShelvedURL(p photo) string {
	digest := sha256.Sum256([]byte(strconv.Itoa(p.ID)))
	return s.buildPhotoURL(p, "small") + "?" + hex.EncodeToString(digest[:16])
}

func (s *Server) renderPhoto(p photo) object {
	rendered := object{
		"id": p.ID, "sort_order": p.SortOrder, "user_id": p.Owner.ID, "x_offset": 0, "y_offset": -(p.ID % 41),
		"caption": nullIfZero(p.Caption), "caption_html": nullIfZero(p.Caption), "copyright_holder": nil, "aspect_ratio": 1.0,
	}
	for size := range photoSizes {
		if size != "large" {
			rendered[size+"_url"] = s.buildPhotoURL(p, size)
		}
	}
	return rendered
}

// renderFirstPhoto returns JSON null if photos is empty.
func (s *Server) renderFirstPhoto(photos []photo) any {
	if len(photos) == 0 {
		return nil
	}
	return s.renderPhoto(photos[0])
}

func (s *Server) serveImage(writer http.ResponseWriter, request *http.Request) {
	name, size, _ := strings.Cut(strings.TrimSuffix(filepath.Base(request.URL.Path), ".jpg"), "_")
	body, err := s.loadImage(name, size)
	if err != nil {
		http.NotFound(writer, request)
		return
	}
	writer.Header().Set("Access-Control-Allow-Origin", "*")
	writer.Header().Set("Cache-Control", "public, max-age=31536000")
	writer.Header().Set("Content-Type", "image/jpeg")
	_, _ = writer.Write(body) // A write fails only if the client has disconnected.
}

func (s *Server) getSeedImagePath(name string) string {
	return filepath.Join(s.config.SeedDirectory, "images", name+".jpg")
}

func (s *Server) loadImage(name, size string) ([]byte, error) {
	if photoSizes[size] == 0 {
		return nil, fmt.Errorf("size %q is unknown", size)
	}
	s.mutex.Lock()
	uploaded := s.uploadedImages[name]
	s.mutex.Unlock()
	if uploaded != nil {
		return resizeImage(uploaded, size)
	}
	path := s.getSeedImagePath(name)
	if cached, exists := resizedSeedImages.Load(path + size); exists {
		return cached.([]byte), nil
	}
	original, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read seed image: %w", err)
	}
	resized, err := resizeImage(original, size)
	if err == nil {
		resizedSeedImages.Store(path+size, resized)
	}
	return resized, err
}

func resizeImage(original []byte, size string) ([]byte, error) {
	source, _, err := image.Decode(bytes.NewReader(original))
	if err != nil {
		return nil, fmt.Errorf("decode image: %w", err)
	}
	bounds, targetBounds := computeResizeBounds(source.Bounds(), size)
	target := image.NewRGBA(targetBounds)
	draw.BiLinear.Scale(target, target.Bounds(), source, bounds, draw.Src, nil)
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, target, &jpeg.Options{Quality: 85}); err != nil {
		return nil, fmt.Errorf("encode image: %w", err)
	}
	return encoded.Bytes(), nil
}
