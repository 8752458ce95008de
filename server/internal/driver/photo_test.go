package driver_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

const maxPhotoSize = 5 << 20

var picture = image.NewGray(image.Rect(0, 0, 8, 8))

func encodePNG(t *testing.T) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, picture))
	return encoded.Bytes()
}

func encodeJPEG(t *testing.T) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, picture, nil))
	return encoded.Bytes()
}

// encodeCameraJPEG embeds a thumbnail, which is a complete JPEG, in an APP1 segment.
func encodeCameraJPEG(t *testing.T) []byte {
	content := encodeJPEG(t)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(2+len(content)))
	return slices.Concat(content[:2], segmentHeader, content, content[2:])
}

func readStoredPhoto(server *testserver.Server, driver *testserver.Client) (contentType string, content []byte) {
	photo, err := server.Drivers.OpenLicencePhoto(server.T.Context(), driver.User.ID)
	require.NoError(server.T, err)
	defer photo.Close()
	content, err = io.ReadAll(photo)
	require.NoError(server.T, err)
	return photo.ContentType, content
}

func TestPhotoKeepsItsContentAndGetsItsRealType(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for expectedType, expectedContent := range map[string][]byte{"image/png": encodePNG(t), "image/jpeg": encodeJPEG(t)} {
		driver := server.CreatePendingDriver()

		profile := testserver.Decode[api.DriverProfile](driver.UploadLicencePhoto(expectedContent))

		actualType, actualContent := readStoredPhoto(server, driver)
		assert.True(t, profile.HasLicencePhoto)
		assert.Equal(t, expectedType, actualType)
		assert.Equal(t, expectedContent, actualContent)
	}
}

func TestReplacedPhotoIsRemovedFromDisk(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreatePendingDriver()
	driver.UploadLicencePhoto(encodePNG(t)).RequireSuccess()

	driver.UploadLicencePhoto(encodeJPEG(t)).RequireSuccess()

	require.Len(t, server.ListUploads(), 1)
	assert.Regexp(t, `^`+driver.User.ID.String()+`_\w+\.jpeg$`, server.ListUploads()[0])
}

func TestNewPhotoNeedsApprovalAgain(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t).CreateOnlineDriver()

	actual := testserver.Decode[api.DriverProfile](driver.UploadLicencePhoto(encodePNG(t)))

	assert.Equal(t, api.DriverStatusPending, actual.Status)
	assert.False(t, actual.Online)
}

func TestFileOfAnotherTypeIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreatePendingDriver()
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, picture, nil))

	for _, content := range [][]byte{nil, []byte("%PDF-1.7"), []byte("<svg/>"), gifContent.Bytes(), encodePNG(t)[:12]} {
		driver.UploadLicencePhoto(content).RequireFieldError("photo", api.FieldErrorCodeNotAnImage)
	}

	assert.Empty(t, server.ListUploads())
}

func TestTruncatedImageIsRefused(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t).CreatePendingDriver()

	for _, content := range [][]byte{encodePNG(t), encodeJPEG(t), encodeCameraJPEG(t)} {
		driver.UploadLicencePhoto(content[:len(content)-2]).RequireFieldError("photo", api.FieldErrorCodeNotAnImage)
	}
}

func TestJPEGWithAThumbnailAndATrailerIsAccepted(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t).CreatePendingDriver()

	driver.UploadLicencePhoto(append(encodeCameraJPEG(t), "motion photo"...)).RequireSuccess()
}

func TestPhotoMayHaveAtMostFiveMegabytes(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t).CreatePendingDriver()
	content := make([]byte, maxPhotoSize+1)
	copy(content, encodePNG(t))

	params := driver.UploadLicencePhoto(content).RequireFieldError("photo", api.FieldErrorCodeFileTooLarge)

	assert.EqualValues(t, maxPhotoSize, params["max"])
	driver.UploadLicencePhoto(content[:maxPhotoSize]).RequireSuccess()
}

func TestFormWithoutThePhotoFieldIsRefused(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t).CreatePendingDriver()

	driver.Send(testserver.NewPhotoRequest("file", encodePNG(t))).RequireFieldError("photo", api.FieldErrorCodeRequired)
}

func TestTruncatedFormIsRefused(t *testing.T) {
	t.Parallel()
	driver := testserver.Start(t).CreatePendingDriver()
	request := testserver.NewPhotoRequest("photo", encodeJPEG(t))
	body := request.Body.([]byte)
	request.Body = body[:len(body)-100]

	driver.Send(request).RequireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
}

func TestPhotoNeedsAProfile(t *testing.T) {
	t.Parallel()
	driver := signUpDriver(testserver.Start(t))

	driver.UploadLicencePhoto(encodePNG(t)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCleanupRemovesTheFileOfARepeatedUpload(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreatePendingDriver()
	request := testserver.NewPhotoRequest("photo", encodePNG(t))
	driver.Send(request).RequireSuccess()
	expectedFileNames := server.ListUploads()
	driver.Send(request).RequireSuccess()

	server.RunJobs()

	assert.Equal(t, expectedFileNames, server.ListUploads())
}
