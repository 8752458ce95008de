package testserver

import (
	"bytes"
	"crypto/rand"
	"fmt"
	"mime/multipart"
	"net/http"
	"os"
	"sync/atomic"

	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
)

var accountSequence atomic.Int64

// NewPhone returns a number that no other account of this test run has.
func NewPhone() string {
	return fmt.Sprintf("+7911%07d", accountSequence.Add(1))
}

// SignIn returns a client with a new session for phone.
func (s *Server) SignIn(phone string) *Client {
	s.T.Helper()
	token, err := s.Auth.CreateSession(s.T.Context(), phone)
	require.NoError(s.T, err)
	return s.NewClient(token)
}

// SignUp returns the client of a new user with a new phone number.
func (s *Server) SignUp(request api.SignUpRequest) *Client {
	s.T.Helper()
	client := s.SignIn(NewPhone())
	client.User = Decode[api.User](client.Post("/me", request))
	return client
}

// CreatePassenger returns the client of a new passenger.
func (s *Server) CreatePassenger() *Client {
	s.T.Helper()
	return s.SignUp(api.SignUpRequest{Name: "Ольга", Role: api.RolePassenger, CityID: CityID})
}

// NewDriverProfileRequest returns a valid application with a plate that no other driver has.
func NewDriverProfileRequest() api.DriverProfileRequest {
	sequence := accountSequence.Add(1)
	return api.DriverProfileRequest{
		CarMake: "Kia", CarModel: "Rio", CarColor: "white",
		Plate:     fmt.Sprintf("А%03dВС%d", sequence%999+1, 10+sequence/999),
		LicenceNo: fmt.Sprintf("62%08d", sequence),
	}
}

// CreatePendingDriver returns the client of a new driver who has described the car.
func (s *Server) CreatePendingDriver() *Client {
	s.T.Helper()
	driver := s.SignUp(api.SignUpRequest{Name: "Сергей", Role: api.RoleDriver, CityID: CityID})
	driver.Put("/driver/profile", NewDriverProfileRequest()).RequireSuccess()
	return driver
}

// CreateApprovedDriver returns the client of a new, approved driver who is offline.
func (s *Server) CreateApprovedDriver() *Client {
	s.T.Helper()
	driver := s.CreatePendingDriver()
	driver.Post("/dev/drivers/"+driver.User.ID.String()+"/approve", nil).RequireSuccess()
	return driver
}

// UploadLicencePhoto sends content as a driver's licence photo.
func (c *Client) UploadLicencePhoto(content []byte) Response {
	c.t.Helper()
	return c.Send(NewPhotoRequest("photo", content))
}

// NewPhotoRequest returns a licence photo upload with content in the given form field, and a new Idempotency-Key.
func NewPhotoRequest(field string, content []byte) apiclient.Request {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, _ := form.CreateFormFile(field, "licence.jpg") // Writing to a buffer never fails.
	_, _ = file.Write(content)
	_ = form.Close()
	header := apiclient.NewIdempotencyHeader(rand.Text())
	header.Set("Content-Type", form.FormDataContentType())
	return apiclient.Request{Method: http.MethodPut, Path: "/driver/profile/licence-photo", Body: body.Bytes(), Header: header}
}

// GetDriverProfile returns a driver's own profile.
func (c *Client) GetDriverProfile() api.DriverProfile {
	c.t.Helper()
	return Decode[api.DriverProfile](c.Get("/driver/profile"))
}

// ListUploads returns the names of the files in the upload directory.
func (s *Server) ListUploads() (fileNames []string) {
	s.T.Helper()
	entries, err := os.ReadDir(s.UploadDirectory)
	require.NoError(s.T, err)
	for _, entry := range entries {
		fileNames = append(fileNames, entry.Name())
	}
	return fileNames
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(table string) int {
	s.T.Helper()
	var rowCount int64
	require.NoError(s.T, s.DB.WithContext(s.T.Context()).Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
