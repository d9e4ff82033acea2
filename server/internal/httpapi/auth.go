package httpapi

import (
	"context"

	"stowmap/server/api"
	"stowmap/server/internal/auth"
)

func (s *server) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	if err := s.Auth.RequestCode(ctx, identifyClient(ctx), request.Body.Email); err != nil {
		return nil, err
	}
	return api.RequestCode204Response{}, nil
}

func (s *server) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, err := s.Auth.VerifyCode(ctx, identifyClient(ctx), request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifyCode200JSONResponse(convertSession(session)), nil
}

func (s *server) ListProviders(context.Context, api.ListProvidersRequestObject) (api.ListProvidersResponseObject, error) {
	providers := []api.IdentityProvider{}
	for _, provider := range s.Auth.ListProviders() {
		providers = append(providers, api.IdentityProvider(provider))
	}
	return api.ListProviders200JSONResponse{Providers: providers}, nil
}

func (s *server) VerifyIdentity(ctx context.Context, request api.VerifyIdentityRequestObject) (api.VerifyIdentityResponseObject, error) {
	session, err := s.Auth.VerifyIdentity(ctx, identifyClient(ctx), auth.IdentityCredential{
		Provider: auth.Provider(request.Body.Provider),
		IDToken:  request.Body.IDToken,
		Nonce:    request.Body.Nonce,
	})
	if err != nil {
		return nil, err
	}
	return api.VerifyIdentity200JSONResponse(convertSession(session)), nil
}

func (s *server) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := s.Auth.RefreshSession(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse(convertSession(session)), nil
}

func (s *server) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := s.Auth.SignOut(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

func convertSession(session auth.Session) api.Session {
	return api.Session{AccessToken: session.AccessToken, RefreshToken: session.RefreshToken, User: convertUser(session.User)}
}
