package httpapi

import (
	"cmp"
	"context"

	"stowmap/server/api"
	"stowmap/server/internal/history"
)

const defaultHistoryLimit = 50

func (s *server) ListHistory(ctx context.Context, request api.ListHistoryRequestObject) (api.ListHistoryResponseObject, error) {
	page, err := s.History.ListEntries(ctx, callerID(ctx), history.Query{
		RecordID:    request.Params.RecordID,
		DeletedOnly: request.Params.DeletedOnly,
		Cursor:      request.Params.Cursor,
		Limit:       *cmp.Or(request.Params.Limit, new(defaultHistoryLimit)),
	})
	if err != nil {
		return nil, err
	}
	return api.ListHistory200JSONResponse(page), nil
}

func (s *server) GetHistoryEntry(ctx context.Context, request api.GetHistoryEntryRequestObject) (api.GetHistoryEntryResponseObject, error) {
	detail, err := s.History.FindEntry(ctx, callerID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetHistoryEntry200JSONResponse(detail), nil
}
