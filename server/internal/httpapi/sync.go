package httpapi

import (
	"cmp"
	"context"
	"net/http"

	"stowmap/server/api"
	"stowmap/server/internal/inventory"
)

func (s *server) PushChanges(ctx context.Context, request api.PushChangesRequestObject) (api.PushChangesResponseObject, error) {
	response, err := s.Inventory.Push(ctx, callerID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return encodedPushResponse(response), nil
}

func (s *server) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	page, err := s.Inventory.Pull(ctx, callerID(ctx), inventory.PullQuery{
		Cursor:        request.Params.Since,
		DatabaseEpoch: request.Params.DatabaseEpoch,
		Limit:         *cmp.Or(request.Params.Limit, new(inventory.MaxPageEntries)),
	})
	if err != nil {
		return nil, err
	}
	return api.PullChanges200JSONResponse(page), nil
}

// encodedPushResponse writes the stored bytes, where the generated responses would encode again.
type encodedPushResponse inventory.PushResponse

func (r encodedPushResponse) VisitPushChangesResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	if r.HasConflict {
		w.WriteHeader(http.StatusConflict)
	}
	_, err := w.Write(r.Body)
	return err
}
