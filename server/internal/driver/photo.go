package driver

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
)

const (
	photoField   = "photo"
	maxPhotoSize = 5 << 20
	// A photo's file name is the driver's id, this separator, a random text and the format's extension.
	photoNameSeparator = "_"
)

// LicencePhoto is an open photo file. The caller closes it.
type LicencePhoto struct {
	io.ReadCloser
	ContentType string
	Size        int64
}

// ReadPhoto returns the content of the form's photo field.
func ReadPhoto(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means a truncated form.
			return nil, apperror.NewInvalidField(photoField, api.FieldErrorCodeRequired, "photo is required", nil)
		}
		if err != nil {
			return nil, describeFormError(err)
		}
		if part.FormName() == photoField {
			content, err := io.ReadAll(http.MaxBytesReader(nil, part, maxPhotoSize))
			return content, describeFormError(err)
		}
	}
}

func describeFormError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		message := fmt.Sprintf("photo must be at most %d bytes", maxPhotoSize)
		return apperror.NewInvalidField(photoField, api.FieldErrorCodeFileTooLarge, message, apperror.Params{"max": maxPhotoSize})
	}
	if err != nil {
		return apperror.New(api.ErrorCodeMalformedRequest, "the body is not a complete multipart form")
	}
	return nil
}

// SaveLicencePhoto stores a JPEG or PNG in place of the previous photo and submits the application.
func (s *Service) SaveLicencePhoto(ctx context.Context, driverID uuid.UUID, content []byte) (api.DriverProfile, error) {
	format, isComplete := detectImageFormat(content)
	if !isComplete {
		return api.DriverProfile{}, apperror.NewInvalidField(photoField, api.FieldErrorCodeNotAnImage, "photo must be a complete JPEG or PNG image", nil)
	}
	fileName := driverID.String() + photoNameSeparator + rand.Text() + "." + format

	err := s.DB.Transact(ctx, func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx, driverID)
		if err != nil {
			return err
		}
		previous, err := findProfile(tx, driverID)
		if err != nil {
			return err
		}
		changed := previous
		changed.LicencePhoto = &fileName
		if err := s.submitApplication(tx, user, previous, changed); err != nil {
			return err
		}
		s.removeUnusedPhotosAfterCommit(tx, driverID)
		return s.writePhoto(fileName, content)
	})
	if err != nil {
		return api.DriverProfile{}, err
	}
	return s.GetProfile(ctx, driverID)
}

func (s *Service) writePhoto(fileName string, content []byte) error {
	if err := os.MkdirAll(s.UploadDirectory, 0o700); err != nil {
		return err
	}
	return os.WriteFile(filepath.Join(s.UploadDirectory, fileName), content, 0o600)
}

// OpenLicencePhoto opens a driver's photo, for an operator.
func (s *Service) OpenLicencePhoto(ctx context.Context, driverID uuid.UUID) (LicencePhoto, error) {
	profile, err := findProfile(s.DB.WithContext(ctx), driverID)
	if err != nil {
		return LicencePhoto{}, err
	}
	if profile.LicencePhoto == nil {
		return LicencePhoto{}, apperror.NewNotFound("licence photo")
	}
	path := filepath.Join(s.UploadDirectory, *profile.LicencePhoto)
	info, err := os.Stat(path)
	if err != nil {
		return LicencePhoto{}, err
	}
	file, err := os.Open(path)
	return LicencePhoto{ReadCloser: file, ContentType: mime.TypeByExtension(filepath.Ext(path)), Size: info.Size()}, err
}
