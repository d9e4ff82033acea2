package httpapi

import (
	"context"

	"stowmap/server/api"
	"stowmap/server/internal/account"
	"stowmap/server/internal/apperror"
)

func (s *server) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	user, err := s.Accounts.FindUser(ctx, callerID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetAccount200JSONResponse(convertUser(user)), nil
}

func (s *server) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	if request.Body.HistoryEnabled == nil {
		return nil, apperror.Errorf(apperror.InvalidRequest, "historyEnabled is required")
	}
	user, err := s.Accounts.SetHistoryEnabled(ctx, callerID(ctx), *request.Body.HistoryEnabled)
	if err != nil {
		return nil, err
	}
	return api.UpdateAccount200JSONResponse(convertUser(user)), nil
}

func (s *server) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := s.AccountDeleter.DeleteAccount(ctx, callerID(ctx)); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, nil
}

func (s *server) SubmitReceipt(ctx context.Context, request api.SubmitReceiptRequestObject) (api.SubmitReceiptResponseObject, error) {
	user, err := s.Accounts.ApplyReceipt(ctx, callerID(ctx), request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return api.SubmitReceipt200JSONResponse(convertUser(user)), nil
}

func convertUser(user account.User) api.User {
	return api.User{
		ID:             user.ID,
		Email:          user.Email,
		Plan:           api.Plan(user.Plan),
		HistoryEnabled: user.HistoryEnabled,
		CreatedAt:      user.CreatedAt,
	}
}
