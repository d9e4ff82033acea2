package apptest

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"stowmap/server/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// requireResponseMatchesContract validates the status and body against the request's operation.
// A request that matches no operation must get a 404.
func requireResponseMatchesContract(tb testing.TB, method, path string, response Response) {
	tb.Helper()
	router, err := loadContractRouter()
	require.NoError(tb, err)

	request := httptest.NewRequestWithContext(tb.Context(), method, path, nil)
	route, _, err := router.FindRoute(request)
	if err != nil {
		response.RequireStatus(tb, http.StatusNotFound)
		return
	}
	err = openapi3filter.ValidateResponse(tb.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
	require.NoError(tb, err, "%s %s", method, path)
}
