package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"stowmap/server/api"
	"stowmap/server/internal/app"
	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/auth"
	"stowmap/server/internal/config"
	"stowmap/server/internal/plan"
)

func useFakeVerifiers(_ *config.Config, deps *app.Dependencies) {
	deps.Entitlements = fakeEntitlementVerifier{}
	deps.IdentityVerifiers[auth.ProviderGoogle] = fakeIdentityVerifier{}
}

func TestOnlyFakeReceiptSetsPlan(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t, useFakeVerifiers).SignIn(t, "ada@example.test", plan.Free)
	submitReceipt := func(receipt string) apptest.Response {
		return client.Call(t, http.MethodPost, "/account/entitlement", apptest.Object{"receipt": receipt})
	}

	assert.Equal(t, apperror.InvalidReceipt, submitReceipt("plus").ErrorCode())
	assert.Equal(t, apperror.InvalidReceipt, submitReceipt("fake-receipt:gold").ErrorCode())
	assert.Equal(t, api.PlanPlus, apptest.DecodeBody[api.User](t, submitReceipt("fake-receipt:plus"), http.StatusOK).Plan)
}

func TestFakeIDTokenSignsIn(t *testing.T) {
	t.Parallel()
	client := apptest.NewClient(t, apptest.StartServer(t, useFakeVerifiers).URL)

	response := client.Call(t, http.MethodPost, "/auth/identity", apptest.Object{"provider": "google", "idToken": "fake-id-token:ada@example.test"})

	assert.Equal(t, "ada@example.test", apptest.DecodeBody[api.Session](t, response, http.StatusOK).User.Email)
}

func TestControlRoutesServeOnlyLocalPrograms(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		remoteAddress, fetchSite string
		expectedStatus           int
	}{
		"local program": {"127.0.0.1:1234", "", http.StatusOK},
		"another host":  {"192.0.2.1:1234", "", http.StatusForbidden},
		"web page":      {"127.0.0.1:1234", "cross-site", http.StatusForbidden},
	} {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/dev/advance-clock", strings.NewReader("{}"))
		request.RemoteAddr = test.remoteAddress
		request.Header.Set("Sec-Fetch-Site", test.fetchSite)
		recorder := httptest.NewRecorder()

		newControlHandler(nil, &offsetClock{}).ServeHTTP(recorder, request)

		assert.Equal(t, test.expectedStatus, recorder.Code, name)
	}
}
