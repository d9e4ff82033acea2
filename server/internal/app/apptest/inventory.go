package apptest

import (
	"bytes"
	"crypto/rand"
	"encoding/hex"
	"image"
	"image/jpeg"
	"io"
	"maps"
	"math"
	"mime/multipart"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stowmap/server/api"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/share"
)

const sampleTimestamp = "2026-01-01T00:00:00.000Z"

// Change is one change of a push, in wire format.
type Change struct {
	RecordType      string            `json:"recordType"`
	RecordID        string            `json:"recordId"`
	BaseUpdatedAt   *string           `json:"baseUpdatedAt"`
	BaseVersion     int64             `json:"baseVersion"`
	Fields          map[string]Object `json:"fields"`
	DiscardedValues Object            `json:"discardedValues,omitempty"`
}

// PushResult is the answer to one Change.
type PushResult struct {
	Status inventory.Status
	Reason inventory.Reason
	Record Object
}

// PushResponse is the body of a push's response.
type PushResponse struct {
	Results []PushResult
}

// BuildUnit returns the change that creates a unit.
func BuildUnit(name string) Change {
	return buildCreation("unit", Object{"name": name, "widthFt": 10, "lengthFt": 15, "gridFt": 1, "doorSide": "bottom"})
}

// BuildArea returns the change that creates an area.
func BuildArea(unitID string) Change {
	bounds := Object{"x": 0, "y": 0, "w": 2, "h": 2}
	return buildCreation("area", Object{"parentId": unitID, "name": "Camping", "bounds": bounds, "color": "#5B8DEF"})
}

// BuildContainer returns the change that creates a container.
func BuildContainer(parentID string) Change {
	qrToken := uuid.New()
	return buildCreation("container", Object{
		"parentId": parentID, "labelId": "B-1", "name": "", "notes": "",
		"stackPosition": nil, "qrEnabled": true, "qrToken": hex.EncodeToString(qrToken[:]),
	})
}

// BuildItem returns the change that creates an item with a quantity of 1.
func BuildItem(parentID, name string) Change {
	return buildCreation("item", Object{
		"parentId": parentID, "name": name, "quantity": 1, "notes": "", "tags": []string{}, "valueCents": nil,
	})
}

// BuildPhoto returns the change that creates the record of a photo file.
func BuildPhoto(parentID string, file []byte) Change {
	return buildCreation("photo", Object{"parentId": parentID, "bytes": len(file)})
}

func buildCreation(recordType string, values Object) Change {
	maps.Copy(values, Object{"createdAt": sampleTimestamp, "deleted": false})
	fields := make(map[string]Object, len(values))
	for field, value := range values {
		fields[field] = Object{"newValue": value}
	}
	return Change{RecordType: recordType, RecordID: uuid.NewString(), Fields: fields}
}

// BuildEdit returns a change to one field of c's record, from a device that is up to date.
func (c Change) BuildEdit(field string, baseValue, newValue any) Change {
	c.BaseUpdatedAt, c.BaseVersion = new(sampleTimestamp), math.MaxInt32
	c.Fields = map[string]Object{field: {"baseValue": baseValue, "newValue": newValue}}
	return c
}

// BuildBatch returns the body of a push.
func (c *Client) BuildBatch(changes ...Change) Object {
	return Object{"batchId": uuid.New(), "deviceId": c.DeviceID, "databaseEpoch": nil, "changes": changes}
}

// PushChanges pushes changes, none of which may conflict, and returns their results.
func (c *Client) PushChanges(tb testing.TB, changes ...Change) []PushResult {
	tb.Helper()
	return DecodeBody[PushResponse](tb, c.Call(tb, http.MethodPost, "/sync/push", c.BuildBatch(changes...)), http.StatusOK).Results
}

// ApplyChanges pushes changes and requires that all are applied.
func (c *Client) ApplyChanges(tb testing.TB, changes ...Change) {
	tb.Helper()
	for index, result := range c.PushChanges(tb, changes...) {
		require.Equal(tb, inventory.StatusApplied, result.Status, "change %d: %s", index, result.Reason)
	}
}

// CreateUnit creates a unit and returns its id.
func (c *Client) CreateUnit(tb testing.TB) string {
	tb.Helper()
	unit := BuildUnit("Unit 214")
	c.ApplyChanges(tb, unit)
	return unit.RecordID
}

// PullRecords returns all records that the client may see, by id.
func (c *Client) PullRecords(tb testing.TB) map[string]Object {
	tb.Helper()
	type pullPage struct {
		Records []Object
		Cursor  string
		HasMore bool
	}
	recordsByID := map[string]Object{}
	for page := (pullPage{HasMore: true}); page.HasMore; {
		response := c.Call(tb, http.MethodGet, "/sync/pull?since="+url.QueryEscape(page.Cursor), nil)
		page = DecodeBody[pullPage](tb, response, http.StatusOK)
		for _, record := range page.Records {
			recordsByID[record["id"].(string)] = record
		}
	}
	return recordsByID
}

// CreateInvitation invites email to a unit that the client owns.
func (c *Client) CreateInvitation(tb testing.TB, unitID, email string, access share.Access) api.Share {
	tb.Helper()
	response := c.Call(tb, http.MethodPost, "/units/"+unitID+"/shares", Object{"email": email, "access": access})
	return DecodeBody[api.Share](tb, response, http.StatusCreated)
}

// AddMember invites member to a unit that the client owns, accepts, and returns the share's id.
func (c *Client) AddMember(tb testing.TB, unitID string, member *Client, access share.Access) string {
	tb.Helper()
	shareID := c.CreateInvitation(tb, unitID, member.Email, access).ID.String()
	member.Call(tb, http.MethodPost, "/invitations/"+shareID+"/accept", nil).RequireStatus(tb, http.StatusNoContent)
	return shareID
}

// RevokeShare revokes a share of a unit that the client owns.
func (c *Client) RevokeShare(tb testing.TB, unitID, shareID string) {
	tb.Helper()
	c.Call(tb, http.MethodDelete, "/units/"+unitID+"/shares/"+shareID, nil).RequireStatus(tb, http.StatusNoContent)
}

// Upload is a JPEG file and the request body that uploads it.
type Upload struct {
	File []byte
	Body RawBody
}

// BuildUpload returns the Upload of a square image of random noise.
func BuildUpload(tb testing.TB, edgePixels int) Upload {
	tb.Helper()
	noise := image.NewGray(image.Rect(0, 0, edgePixels, edgePixels))
	_, err := rand.Read(noise.Pix)
	require.NoError(tb, err)

	var file, body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(tb, err)
	require.NoError(tb, jpeg.Encode(io.MultiWriter(&file, part), noise, nil))
	require.NoError(tb, form.Close())
	return Upload{File: file.Bytes(), Body: RawBody{ContentType: form.FormDataContentType(), Data: body.Bytes()}}
}
