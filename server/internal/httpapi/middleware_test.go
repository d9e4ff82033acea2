package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"stowmap/server/api"
	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/waittest"
)

func TestMalformedRequestGetsErrorBody(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn(t, "ada@example.test", plan.Plus)

	for _, test := range []struct {
		method, path, body string
		expected           apperror.Code
	}{
		{http.MethodPost, "/auth/code/request", `{"email":`, apperror.InvalidRequest},
		{http.MethodPost, "/auth/code/request", `{"email":7}`, apperror.InvalidRequest},
		{http.MethodPost, "/auth/code/request", `null`, apperror.InvalidEmail},
		{http.MethodPost, "/auth/code/verify", `{"email":"ada@example.test","code":"\u0000"}`, apperror.InvalidCode},
		{http.MethodPost, "/auth/identity", `{}`, apperror.ProviderNotConfigured},
		{http.MethodPost, "/auth/refresh", `{}`, apperror.Unauthorized},
		{http.MethodPatch, "/account", ``, apperror.InvalidRequest},
		{http.MethodPatch, "/account", `{}`, apperror.InvalidRequest},
		{http.MethodGet, "/units/7/shares", ``, apperror.InvalidRequest},
		{http.MethodGet, "/sync/pull?limit=many", ``, apperror.InvalidRequest},
		{http.MethodGet, "/unknown", ``, apperror.NotFound},
	} {
		response := client.Call(t, test.method, test.path, apptest.RawBody{ContentType: "application/json", Data: []byte(test.body)})

		assert.Equal(t, test.expected, response.ErrorCode(), "%s %s %s", test.method, test.path, test.body)
	}
}

func TestOversizedBodyIsRefusedWithoutReadingIt(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	accessToken := server.SignIn(t, "ada@example.test", plan.Plus).AccessToken
	const filePartHeader = "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.jpg\"\r\n\r\n"

	for _, test := range []struct {
		method, path, contentType, prefix string
		byteCount                         int
	}{
		{http.MethodPost, "/auth/code/request", "application/json", `{"email":"`, 100_000},
		{http.MethodPost, "/sync/push", "application/json", `{"batchId":"`, 1_100_000},
		{http.MethodPut, "/photos/" + uuid.NewString(), "multipart/form-data; boundary=b", filePartHeader, 11_000_000},
	} {
		for _, isChunked := range []bool{false, true} {
			body := strings.NewReader(test.prefix + strings.Repeat("a", test.byteCount))
			request := httptest.NewRequestWithContext(t.Context(), test.method, test.path, body)
			request.Header = http.Header{"Authorization": {"Bearer " + accessToken}, "Content-Type": {test.contentType}}
			if isChunked {
				request.ContentLength = -1
			}
			recorder := httptest.NewRecorder()

			server.Router.ServeHTTP(recorder, request)

			assert.Equal(t, http.StatusRequestEntityTooLarge, recorder.Code, "%s, chunked: %t", test.path, isChunked)
			assert.Positive(t, body.Len(), "unread bytes of %s, chunked: %t", test.path, isChunked)
		}
	}
}

func TestPanicIsLoggedAndHiddenFromClient(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.Router.GET("/auth/panic", func(*gin.Context) { panic("internal detail") })
	recorder := httptest.NewRecorder()

	server.Router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/auth/panic", nil))

	assert.JSONEq(t, `{"code": "internal", "message": "internal server error"}`, recorder.Body.String())
	assert.Contains(t, server.Log.String(), "internal detail")
}

func TestLogHoldsNoCodesTokensOrInventoryText(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := apptest.NewClient(t, server.URL)
	client.SignInByMail(t, server.SMTP, "ada@example.test")
	unitID := client.CreateUnit(t)
	client.PushChanges(t, apptest.BuildItem(unitID, "Diamond ring"), apptest.BuildItem(unitID, "Diamond ring\x00"))
	client.Call(t, http.MethodPost, "/sync/push", apptest.Object{"batchId": "Diamond ring"})
	client.Call(t, http.MethodPost, "/auth/sign-out", api.RefreshTokenBody{RefreshToken: client.RefreshToken})

	waittest.Until(t, "the last request is logged", func() bool { return strings.Contains(server.Log.String(), "/auth/sign-out") })

	code := server.SMTP.ReadLatestCode(t, client.Email)
	assert.NotRegexp(t, `\b`+code+`\b`, server.Log.String())
	for _, text := range []string{client.Email, client.AccessToken, client.RefreshToken, "Diamond"} {
		assert.NotContains(t, server.Log.String(), text)
	}
}
