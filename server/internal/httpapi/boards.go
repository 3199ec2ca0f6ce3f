package httpapi

import (
	"context"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/boards"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/support"
)

// BoardsHandler serves the operations of the boards area.
type BoardsHandler struct {
	Boards  *boards.Service
	Support *support.Service
}

// ListBoards implements api.StrictServerInterface.
func (h *BoardsHandler) ListBoards(ctx context.Context, _ api.ListBoardsRequestObject) (api.ListBoardsResponseObject, error) {
	list, err := h.Boards.ListBoards(ctx, auth.GetMember(ctx))
	return api.ListBoards200JSONResponse(list), err
}

// GetBoardActivity implements api.StrictServerInterface.
func (h *BoardsHandler) GetBoardActivity(ctx context.Context, request api.GetBoardActivityRequestObject) (api.GetBoardActivityResponseObject, error) {
	activity, err := h.Boards.GetActivity(ctx, auth.GetMember(ctx), request.BoardID)
	return api.GetBoardActivity200JSONResponse(activity), err
}

// ListTopics implements api.StrictServerInterface.
func (h *BoardsHandler) ListTopics(ctx context.Context, request api.ListTopicsRequestObject) (api.ListTopicsResponseObject, error) {
	page, err := h.Boards.ListTopics(ctx, auth.GetMember(ctx), request.BoardID, request.Params.Page)
	return api.ListTopics200JSONResponse(page), err
}

// ListLastPosters implements api.StrictServerInterface.
func (h *BoardsHandler) ListLastPosters(ctx context.Context, request api.ListLastPostersRequestObject) (api.ListLastPostersResponseObject, error) {
	posters, err := h.Boards.ListLastPosters(ctx, auth.GetMember(ctx), request.Params.Topic)
	return api.ListLastPosters200JSONResponse(posters), err
}

// GetTopic implements api.StrictServerInterface.
func (h *BoardsHandler) GetTopic(ctx context.Context, request api.GetTopicRequestObject) (api.GetTopicResponseObject, error) {
	topic, err := h.Boards.GetTopic(ctx, auth.GetMember(ctx), request.TopicID)
	return api.GetTopic200JSONResponse(topic), err
}

// ListPosts implements api.StrictServerInterface.
func (h *BoardsHandler) ListPosts(ctx context.Context, request api.ListPostsRequestObject) (api.ListPostsResponseObject, error) {
	page, err := h.Boards.ListPosts(ctx, auth.GetMember(ctx), request.TopicID, request.Params.Page)
	return api.ListPosts200JSONResponse(page), err
}

// CreatePost implements api.StrictServerInterface.
func (h *BoardsHandler) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	post, err := h.Boards.CreateReply(ctx, auth.GetMember(ctx), boards.Reply{
		TopicID:        request.TopicID,
		Body:           request.Body.Body,
		ParentPostID:   nullable.GetValue(request.Body.ParentPostID),
		IdempotencyKey: request.Params.IdempotencyKey,
		Resend:         nullable.GetValue(request.Params.Resend),
	})
	return api.CreatePost201JSONResponse(post), err
}

// AdvanceReadMarker implements api.StrictServerInterface.
func (h *BoardsHandler) AdvanceReadMarker(ctx context.Context, request api.AdvanceReadMarkerRequestObject) (api.AdvanceReadMarkerResponseObject, error) {
	err := h.Boards.AdvanceReadMarker(ctx, auth.GetMember(ctx), request.TopicID, request.Body.PostNumber)
	return api.AdvanceReadMarker204Response{}, err
}

// CreateReport implements api.StrictServerInterface.
func (h *BoardsHandler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	err := h.Support.SubmitReport(ctx, auth.GetMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.CreateReport204Response{}, err
}

// CreateSupportRequest implements api.StrictServerInterface.
func (h *BoardsHandler) CreateSupportRequest(ctx context.Context, request api.CreateSupportRequestRequestObject) (api.CreateSupportRequestResponseObject, error) {
	err := h.Support.SubmitRequest(ctx, auth.GetMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.CreateSupportRequest204Response{}, err
}
