package httpapi

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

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
	entry, err := s.History.FindEntry(ctx, callerID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return streamedHistoryDetail(func(w io.Writer) error { return s.writeHistoryDetail(ctx, w, entry) }), nil
}

// writeHistoryDetail writes an api.HistoryDetail record by record. An error leaves the JSON
// unterminated, so that the app cannot mistake some of the records for all of them.
func (s *server) writeHistoryDetail(ctx context.Context, w io.Writer, entry history.Entry) error {
	encodedEntry, err := json.Marshal(entry)
	if err != nil {
		return fmt.Errorf("encode history entry %s: %w", entry.ID, err)
	}
	prefix := fmt.Sprintf(`{"entry":%s,"records":[`, encodedEntry)
	err = s.History.VisitRecords(ctx, entry, func(record json.RawMessage) error {
		_, err := fmt.Fprintf(w, "%s%s", prefix, record)
		prefix = ","
		return err
	})
	if err != nil {
		return err
	}
	_, err = io.WriteString(w, "]}")
	return err
}

// streamedHistoryDetail writes its body incrementally, where the generated response would hold
// all of it in memory.
type streamedHistoryDetail func(io.Writer) error

func (writeBody streamedHistoryDetail) VisitGetHistoryEntryResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	return writeBody(w)
}
