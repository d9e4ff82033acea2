package httpapi

import (
	"context"

	"stowmap/server/api"
	"stowmap/server/internal/share"
)

func (s *server) ListShares(ctx context.Context, request api.ListSharesRequestObject) (api.ListSharesResponseObject, error) {
	list, err := s.Shares.ListShares(ctx, callerID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	shares := make([]api.Share, len(list.Shares))
	for index, listed := range list.Shares {
		shares[index] = convertShare(listed)
	}
	return api.ListShares200JSONResponse{OwnerEmail: list.OwnerEmail, Shares: shares}, nil
}

func (s *server) CreateShare(ctx context.Context, request api.CreateShareRequestObject) (api.CreateShareResponseObject, error) {
	created, err := s.Shares.CreateInvitation(ctx, callerID(ctx), request.ID, request.Body.Email, share.Access(request.Body.Access))
	if err != nil {
		return nil, err
	}
	return api.CreateShare201JSONResponse(convertShare(created)), nil
}

func (s *server) UpdateShare(ctx context.Context, request api.UpdateShareRequestObject) (api.UpdateShareResponseObject, error) {
	updated, err := s.Shares.ChangeAccess(ctx, callerID(ctx), request.ID, request.ShareID, share.Access(request.Body.Access))
	if err != nil {
		return nil, err
	}
	return api.UpdateShare200JSONResponse(convertShare(updated)), nil
}

func (s *server) RevokeShare(ctx context.Context, request api.RevokeShareRequestObject) (api.RevokeShareResponseObject, error) {
	if err := s.Shares.RevokeShare(ctx, callerID(ctx), request.ID, request.ShareID); err != nil {
		return nil, err
	}
	return api.RevokeShare204Response{}, nil
}

func (s *server) LeaveUnit(ctx context.Context, request api.LeaveUnitRequestObject) (api.LeaveUnitResponseObject, error) {
	if err := s.Shares.LeaveUnit(ctx, callerID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.LeaveUnit204Response{}, nil
}

func convertShare(source share.Share) api.Share {
	return api.Share{
		ID:           source.ID,
		UnitID:       source.UnitID,
		InviteeEmail: source.InviteeEmail,
		MemberID:     source.MemberID,
		Access:       api.ShareAccess(source.Access),
		Status:       api.ShareStatus(source.Status),
	}
}
