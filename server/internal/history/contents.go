package history

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
)

// maxRecordsPerQuery bounds memory, because a deleted unit can hold 100,000 items with long notes.
const maxRecordsPerQuery = 500

type contentRow struct {
	Position int
	Record   json.RawMessage
}

// VisitRecords calls visit with each record that the app needs to restore a copy: entry.Before,
// undeleted, and then its contents, parents first. It holds no database connection during a call.
func (s *Service) VisitRecords(ctx context.Context, entry Entry, visit func(json.RawMessage) error) error {
	nextPosition := 0
	for {
		rows, err := s.queryContents(ctx, entry, nextPosition)
		if err != nil {
			return err
		}
		for _, row := range rows {
			if err := visit(row.Record); err != nil {
				return err
			}
			nextPosition = row.Position + 1
		}
		if len(rows) < maxRecordsPerQuery {
			// The rows also end if a purge deleted the entry between two queries.
			_, err := s.FindEntry(ctx, entry.OwnerID, entry.ID)
			return err
		}
	}
}

func (s *Service) queryContents(ctx context.Context, entry Entry, minPosition int) ([]contentRow, error) {
	var rows []contentRow
	err := s.db.WithContext(ctx).Raw(`
		SELECT 0 AS position, before || '{"deleted": false}' AS record
			FROM history_entries WHERE id = @entry AND @position = 0
		UNION ALL
		(SELECT position, record FROM history_contents
			WHERE entry_id = @entry AND position >= @position ORDER BY position LIMIT @limit)
		ORDER BY position LIMIT @limit`,
		sql.Named("entry", entry.ID), sql.Named("position", minPosition), sql.Named("limit", maxRecordsPerQuery),
	).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read contents of history entry %s from position %d: %w", entry.ID, minPosition, err)
	}
	return rows, nil
}
