// Package library serves a member's library and pattern PDFs. Access differs by member, so none of
// it is cached.
package library

import (
	"context"
	"errors"
	"fmt"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

// Service reads the library and the files of the calling member.
type Service struct {
	Ravelry    *ravelry.Client
	Downloader *ravelry.Downloader
}

// ListVolumes returns the whole library, most recently added first.
func (s *Service) ListVolumes(ctx context.Context, member auth.Member) ([]api.Volume, error) {
	rows, err := s.Ravelry.ListVolumes(ctx, member.RavelryToken, member.Username)
	if err != nil {
		return nil, fmt.Errorf("list volumes: %w", err)
	}
	volumes := make([]api.Volume, len(rows))
	for index, row := range rows {
		volumes[index] = api.Volume{
			ID:           int64(row.ID),
			Title:        string(row.Title),
			AuthorName:   nullable.String(row.AuthorName),
			PatternID:    nullable.Positive(int64(row.PatternID)),
			PatternCount: int(row.PatternCount),
			HasDownloads: row.HasDownloads,
			ThumbURL:     nullable.String(row.GetThumbURL()),
		}
	}
	return volumes, nil
}

// OpenPatternFile starts the download of a pattern's file, or of its first file if fileID is empty.
// The caller must close the result.
func (s *Service) OpenPatternFile(ctx context.Context, member auth.Member, patternID int64, fileID string) (*ravelry.Download, error) {
	listing, err := s.openPatternListing(ctx, member, patternID)
	if err != nil {
		return nil, err
	}
	if listing.openDownload != nil && listing.findFile(fileID) >= 0 {
		return listing.openDownload, nil
	}
	listing.closeDownload()
	return s.openFile(ctx, member, listing, fileID)
}

// OpenVolumeFile is OpenPatternFile for a volume in the member's library.
func (s *Service) OpenVolumeFile(ctx context.Context, member auth.Member, volumeID int64, fileID string) (*ravelry.Download, error) {
	listing, err := s.GetVolumeListing(ctx, member, volumeID)
	if err != nil {
		return nil, err
	}
	return s.openFile(ctx, member, listing, fileID)
}

func (s *Service) openFile(ctx context.Context, member auth.Member, listing Listing, fileID string) (*ravelry.Download, error) {
	if listing.Access == api.PdfAccessPurchase {
		return nil, apperror.New(apperror.PurchaseRequired, "the pattern is not in the member's library")
	}
	index := listing.findFile(fileID)
	if index < 0 {
		return nil, apperror.New(apperror.NotFound, "no PDF matches fileId")
	}
	fileURL, err := s.resolveURL(ctx, member, listing.locations[index])
	if err != nil {
		return nil, err
	}
	download, err := s.Downloader.Open(ctx, fileURL)
	if err != nil {
		return nil, err
	}
	if !download.IsPDF {
		return nil, errors.Join(newInvalidPDFError(), download.Close())
	}
	return download, nil
}

func (s *Service) resolveURL(ctx context.Context, member auth.Member, location fileLocation) (string, error) {
	if location.publicURL != "" {
		return location.publicURL, nil
	}
	if member.LibraryToken == "" {
		return "", apperror.New(apperror.LibraryConsentRequired, "the session has no library-pdf scope")
	}
	signedURL, err := s.Ravelry.GenerateDownloadLink(ctx, member.LibraryToken, location.attachmentID)
	switch {
	case errors.Is(err, ravelry.ErrUnauthorized):
		// The session has its own token, which this refusal does not affect.
		return "", apperror.Wrap(apperror.LibraryConsentRequired, "the library-pdf token has expired", err)
	case errors.Is(err, ravelry.ErrForbidden):
		return "", apperror.Wrap(apperror.PurchaseRequired, "the member does not own the file", err)
	case errors.Is(err, ravelry.ErrRateLimited):
		return "", apperror.Wrap(apperror.DownloadLimitReached, "the member's daily download limit is reached", err)
	}
	return signedURL, err
}

func newInvalidPDFError() error {
	return apperror.New(apperror.InvalidPDF, "Ravelry's response is not a PDF")
}
