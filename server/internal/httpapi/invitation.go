package httpapi

import (
	"context"

	"stowmap/server/api"
)

func (s *server) ListInvitations(ctx context.Context, _ api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	invitations, err := s.Shares.ListInvitations(ctx, callerID(ctx))
	if err != nil {
		return nil, err
	}
	response := api.ListInvitations200JSONResponse{Invitations: make([]api.Invitation, len(invitations))}
	for index, invitation := range invitations {
		response.Invitations[index] = api.Invitation{
			ID:         invitation.ID,
			UnitName:   invitation.UnitName,
			OwnerEmail: invitation.OwnerEmail,
			Access:     api.ShareAccess(invitation.Access),
		}
	}
	return response, nil
}

func (s *server) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	if err := s.Shares.AcceptInvitation(ctx, callerID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.AcceptInvitation204Response{}, nil
}

func (s *server) DeclineInvitation(ctx context.Context, request api.DeclineInvitationRequestObject) (api.DeclineInvitationResponseObject, error) {
	if err := s.Shares.DeclineInvitation(ctx, callerID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeclineInvitation204Response{}, nil
}
