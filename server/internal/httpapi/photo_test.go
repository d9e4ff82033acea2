package httpapi_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/plan"
)

// buildLargeForm returns a form whose file is too large to be buffered in memory.
func buildLargeForm(t *testing.T, fieldName string) apptest.RawBody {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(fieldName, "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(make([]byte, 2<<20))
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return apptest.RawBody{ContentType: form.FormDataContentType(), Data: body.Bytes()}
}

func TestRefusedUploadLeavesNoTemporaryFile(t *testing.T) {
	client := apptest.StartServer(t).SignIn(t, "ada@example.test", plan.Plus)
	expectedCodesByField := map[string]apperror.Code{"file": apperror.NotFound, "image": apperror.InvalidRequest}

	for fieldName, expectedCode := range expectedCodesByField {
		t.Run(fieldName, func(t *testing.T) {
			temporaryDirectory := t.TempDir()
			t.Setenv("TMPDIR", temporaryDirectory)

			response := client.Call(t, http.MethodPut, "/photos/"+uuid.NewString(), buildLargeForm(t, fieldName))

			require.Equal(t, expectedCode, response.ErrorCode())
			files, err := os.ReadDir(temporaryDirectory)
			require.NoError(t, err)
			assert.Empty(t, files)
		})
	}
}
