package library

import (
	"context"
	"fmt"
	"path"
	"slices"
	"strings"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

// Listing is what the app learns about a pattern's or a volume's files, and where each one is.
type Listing struct {
	api.PdfListing
	// locations is parallel to Files.
	locations []fileLocation
	// openDownload is the response that showed a free download to be a single PDF, or nil.
	openDownload *ravelry.Download
}

// fileLocation has a publicURL for a free file, and otherwise an attachmentID.
type fileLocation struct {
	publicURL    string
	attachmentID int64
}

func newListing(title ravelry.Text, thumbURL string, patternID int64) Listing {
	return Listing{PdfListing: api.PdfListing{
		Access:    api.PdfAccessNone,
		Title:     string(title),
		ThumbURL:  nullable.String(thumbURL),
		PatternID: nullable.Positive(patternID),
		Files:     []api.PdfFile{},
	}}
}

// addFile ignores a repeated id, since two volumes can hold one file.
func (l *Listing) addFile(access api.PdfAccess, file api.PdfFile, location fileLocation) {
	if !slices.ContainsFunc(l.Files, func(other api.PdfFile) bool { return other.ID == file.ID }) {
		l.Access, l.Files, l.locations = access, append(l.Files, file), append(l.locations, location)
	}
}

// findFile returns the index of fileID, that of the first file if fileID is empty, or -1.
func (l *Listing) findFile(fileID string) int {
	return slices.IndexFunc(l.Files, func(file api.PdfFile) bool { return fileID == "" || file.ID == fileID })
}

func (l *Listing) closeDownload() {
	if l.openDownload != nil {
		_ = l.openDownload.Close() // Nothing more is read from it.
		l.openDownload = nil
	}
}

func (l *Listing) addVolumeFiles(volume ravelry.Volume) {
	for _, attachment := range volume.Attachments {
		if attachment.ContentType != "application/pdf" && !hasPDFExtension(string(attachment.Filename)) {
			continue
		}
		l.addFile(api.PdfAccessLibrary, api.PdfFile{
			ID:        fmt.Sprintf("library-%d", attachment.ID),
			Name:      string(attachment.Filename),
			SizeBytes: nullable.Positive(int64(attachment.Bytes)),
			VolumeID:  new(int64(volume.ID)),
		}, fileLocation{attachmentID: int64(attachment.ID)})
	}
}

func hasPDFExtension(filename string) bool { return strings.EqualFold(path.Ext(filename), ".pdf") }

// GetVolumeListing returns the PDFs of a volume in the member's library.
func (s *Service) GetVolumeListing(ctx context.Context, member auth.Member, volumeID int64) (Listing, error) {
	volume, err := s.Ravelry.GetVolume(ctx, member.RavelryToken, volumeID)
	if err != nil {
		return Listing{}, fmt.Errorf("get volume %d: %w", volumeID, err)
	}
	listing := newListing(volume.Title, volume.GetThumbURL(), int64(volume.PatternID))
	listing.addVolumeFiles(volume)
	return listing, nil
}

// GetPatternListing returns the PDFs of a pattern that the member may download.
func (s *Service) GetPatternListing(ctx context.Context, member auth.Member, patternID int64) (Listing, error) {
	listing, err := s.openPatternListing(ctx, member, patternID)
	listing.closeDownload()
	return listing, err
}

// openPatternListing prefers a free download to the library's copy, which needs a second consent
// and counts toward the daily limit. The caller must close or use the listing's openDownload.
func (s *Service) openPatternListing(ctx context.Context, member auth.Member, patternID int64) (Listing, error) {
	pattern, err := s.Ravelry.GetPatternDownloads(ctx, member.RavelryToken, patternID)
	if err != nil {
		return Listing{}, fmt.Errorf("get downloads of pattern %d: %w", patternID, err)
	}
	var thumbURL string
	if len(pattern.Photos) > 0 {
		thumbURL = pattern.Photos[0].GetThumbURL()
	}
	listing, locationURL := newListing(pattern.Name, thumbURL, patternID), string(pattern.Location.URL)

	switch {
	case pattern.IsHostedByRavelry() && pattern.Location.IsFree:
		err = s.addFreeFiles(ctx, &listing, patternID, locationURL)
	case pattern.IsInLibrary:
		err = s.addLibraryFiles(ctx, &listing, member, pattern.VolumeIDs)
	case pattern.IsHostedByRavelry():
		listing.Access, listing.WebURL = api.PdfAccessPurchase, new(s.Ravelry.BuildPurchaseURL(pattern))
	case locationURL != "":
		listing.Access, listing.WebURL = api.PdfAccessExternal, &locationURL
	}
	return listing, err
}

func (s *Service) addLibraryFiles(ctx context.Context, listing *Listing, member auth.Member, volumeIDs []ravelry.Int) error {
	for _, volumeID := range volumeIDs {
		volume, err := s.Ravelry.GetVolume(ctx, member.RavelryToken, int64(volumeID))
		if err != nil {
			return fmt.Errorf("get volume %d: %w", volumeID, err)
		}
		listing.addVolumeFiles(volume)
	}
	return nil
}

// addFreeFiles opens downloadURL, because only its response tells one file from several.
func (s *Service) addFreeFiles(ctx context.Context, listing *Listing, patternID int64, downloadURL string) error {
	download, err := s.Downloader.Open(ctx, downloadURL)
	if err != nil {
		return err
	}

	fileID := fmt.Sprintf("free-%d", patternID)
	if download.IsPDF {
		file := api.PdfFile{ID: fileID, Name: download.Filename, SizeBytes: nullable.Positive(download.SizeBytes)}
		listing.addFile(api.PdfAccessFree, file, fileLocation{publicURL: downloadURL})
		listing.openDownload = download
		return nil
	}
	defer download.Close()
	links, err := download.ReadChooserLinks()
	if err != nil {
		return err
	}
	for _, link := range links {
		if hasPDFExtension(link.Filename) {
			listing.addFile(api.PdfAccessFree, api.PdfFile{ID: fileID + "-" + link.ID, Name: link.Filename}, fileLocation{publicURL: link.URL})
		}
	}
	if len(listing.Files) == 0 {
		return newInvalidPDFError()
	}
	return nil
}
