package httpapi

import (
	"context"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/library"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/queue"
	"woolwren/server/internal/ravelry"
)

// LibraryHandler serves PDFs, the library and the queue.
type LibraryHandler struct {
	Library *library.Service
	Queue   *queue.Service
}

// ListPatternFiles implements GET /patterns/{patternId}/files.
func (h *LibraryHandler) ListPatternFiles(ctx context.Context, request api.ListPatternFilesRequestObject) (api.ListPatternFilesResponseObject, error) {
	listing, err := h.Library.GetPatternListing(ctx, auth.GetMember(ctx), request.PatternID)
	return api.ListPatternFiles200JSONResponse(listing.PdfListing), err
}

// DownloadPatternPdf implements GET /patterns/{patternId}/pdf.
func (h *LibraryHandler) DownloadPatternPdf(ctx context.Context, request api.DownloadPatternPdfRequestObject) (api.DownloadPatternPdfResponseObject, error) {
	download, err := h.Library.OpenPatternFile(ctx, auth.GetMember(ctx), request.PatternID, nullable.GetValue(request.Params.FileID))
	if err != nil {
		return nil, err
	}
	return api.DownloadPatternPdf200ApplicationPdfResponse{PdfApplicationPdfResponse: toPDFResponse(download)}, nil
}

// ListVolumes implements GET /library.
func (h *LibraryHandler) ListVolumes(ctx context.Context, _ api.ListVolumesRequestObject) (api.ListVolumesResponseObject, error) {
	volumes, err := h.Library.ListVolumes(ctx, auth.GetMember(ctx))
	return api.ListVolumes200JSONResponse{Items: volumes}, err
}

// ListVolumeFiles implements GET /library/{volumeId}/files.
func (h *LibraryHandler) ListVolumeFiles(ctx context.Context, request api.ListVolumeFilesRequestObject) (api.ListVolumeFilesResponseObject, error) {
	listing, err := h.Library.GetVolumeListing(ctx, auth.GetMember(ctx), request.VolumeID)
	return api.ListVolumeFiles200JSONResponse(listing.PdfListing), err
}

// DownloadVolumePdf implements GET /library/{volumeId}/pdf.
func (h *LibraryHandler) DownloadVolumePdf(ctx context.Context, request api.DownloadVolumePdfRequestObject) (api.DownloadVolumePdfResponseObject, error) {
	download, err := h.Library.OpenVolumeFile(ctx, auth.GetMember(ctx), request.VolumeID, nullable.GetValue(request.Params.FileID))
	if err != nil {
		return nil, err
	}
	return api.DownloadVolumePdf200ApplicationPdfResponse{PdfApplicationPdfResponse: toPDFResponse(download)}, nil
}

// toPDFResponse returns a response whose body the generated code copies in chunks and then closes.
func toPDFResponse(download *ravelry.Download) api.PdfApplicationPdfResponse {
	return api.PdfApplicationPdfResponse{Body: download, ContentLength: download.SizeBytes}
}

// ListQueue implements GET /queue.
func (h *LibraryHandler) ListQueue(ctx context.Context, _ api.ListQueueRequestObject) (api.ListQueueResponseObject, error) {
	entries, err := h.Queue.ListEntries(ctx, auth.GetMember(ctx))
	return api.ListQueue200JSONResponse{Items: entries}, err
}

// AddQueueEntry implements POST /queue.
func (h *LibraryHandler) AddQueueEntry(ctx context.Context, request api.AddQueueEntryRequestObject) (api.AddQueueEntryResponseObject, error) {
	params := request.Params
	entry, err := h.Queue.AddPattern(ctx, auth.GetMember(ctx), request.Body.PatternID, params.IdempotencyKey, nullable.GetValue(params.Resend))
	return api.AddQueueEntry200JSONResponse(entry), err
}

// MoveQueueEntry implements PUT /queue/{entryId}/position.
func (h *LibraryHandler) MoveQueueEntry(ctx context.Context, request api.MoveQueueEntryRequestObject) (api.MoveQueueEntryResponseObject, error) {
	return api.MoveQueueEntry204Response{}, h.Queue.MoveEntry(ctx, auth.GetMember(ctx), request.EntryID, request.Body.Position)
}

// RemoveQueueEntry implements DELETE /queue/{entryId}.
func (h *LibraryHandler) RemoveQueueEntry(ctx context.Context, request api.RemoveQueueEntryRequestObject) (api.RemoveQueueEntryResponseObject, error) {
	return api.RemoveQueueEntry204Response{}, h.Queue.RemoveEntry(ctx, auth.GetMember(ctx), request.EntryID)
}
