package apptest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stowmap/server/api"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/mail/mailtest"
)

// Object is a JSON object.
type Object = map[string]any

// RawBody is a request body that is sent as it is. Any other body is encoded as JSON.
type RawBody struct {
	ContentType string
	Data        []byte
}

// Client calls the API as one device. Without an AccessToken it is signed out.
type Client struct {
	BaseURL      string
	Header       http.Header
	DeviceID     uuid.UUID
	UserID       uuid.UUID
	Email        string
	AccessToken  string
	RefreshToken string

	httpClient *http.Client
}

// NewClient returns a signed-out Client.
func NewClient(tb testing.TB, baseURL string) *Client {
	tb.Helper()
	httpClient := &http.Client{Transport: &http.Transport{}}
	tb.Cleanup(httpClient.CloseIdleConnections)
	return &Client{BaseURL: baseURL, Header: http.Header{}, DeviceID: uuid.New(), httpClient: httpClient}
}

// SignInByMail signs in with the code that the server sends to smtp.
func (c *Client) SignInByMail(tb testing.TB, smtp *mailtest.Server, email string) {
	tb.Helper()
	c.Call(tb, http.MethodPost, "/auth/code/request", Object{"email": email}).RequireStatus(tb, http.StatusNoContent)
	response := c.Call(tb, http.MethodPost, "/auth/code/verify", Object{"email": email, "code": smtp.ReadLatestCode(tb, email)})
	session := DecodeBody[api.Session](tb, response, http.StatusOK)
	c.UserID, c.Email, c.AccessToken, c.RefreshToken = session.User.ID, email, session.AccessToken, session.RefreshToken
}

// Call sends a request and fails the test unless a response arrives that matches api/openapi.yaml.
func (c *Client) Call(tb testing.TB, method, path string, body any) Response {
	tb.Helper()
	response, err := c.Send(tb.Context(), method, path, body)
	require.NoError(tb, err)
	requireResponseMatchesContract(tb, method, path, response)
	return response
}

// Send is Call for other goroutines than the test's, and for requests that may get no response.
func (c *Client) Send(ctx context.Context, method, path string, body any) (Response, error) {
	rawBody, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(rawBody.Data))
	if err != nil {
		return Response{}, err
	}
	maps.Copy(request.Header, c.Header)
	request.Header.Set("Content-Type", rawBody.ContentType)
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}

	response, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

func encodeBody(body any) (RawBody, error) {
	if rawBody, ok := body.(RawBody); ok || body == nil {
		return rawBody, nil
	}
	encoded, err := json.Marshal(body)
	return RawBody{ContentType: "application/json", Data: encoded}, err
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// ErrorCode returns the code of an error response, and "" for any other response.
func (r Response) ErrorCode() apperror.Code {
	var body api.ErrorBody
	if json.Unmarshal(r.Body, &body) != nil {
		return ""
	}
	return apperror.Code(body.Code)
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(tb testing.TB, expectedStatus int) {
	tb.Helper()
	require.Equal(tb, expectedStatus, r.Status, "response body: %s", r.Body)
}

// DecodeBody requires expectedStatus and returns the response's JSON body.
func DecodeBody[Body any](tb testing.TB, response Response, expectedStatus int) Body {
	tb.Helper()
	response.RequireStatus(tb, expectedStatus)
	var body Body
	require.NoError(tb, json.Unmarshal(response.Body, &body))
	return body
}
