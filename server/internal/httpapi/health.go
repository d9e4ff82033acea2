package httpapi

import (
	"context"
	"time"

	"stowmap/server/api"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/database"
)

const readinessTimeout = 2 * time.Second

func (*server) CheckLiveness(context.Context, api.CheckLivenessRequestObject) (api.CheckLivenessResponseObject, error) {
	return api.CheckLiveness204Response{}, nil
}

func (s *server) CheckReadiness(ctx context.Context, _ api.CheckReadinessRequestObject) (api.CheckReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if _, err := database.ReadEpoch(s.DB.WithContext(ctx)); err != nil {
		return nil, apperror.Wrap(err, apperror.DatabaseUnavailable, "PostgreSQL is unreachable")
	}
	return api.CheckReadiness204Response{}, nil
}
