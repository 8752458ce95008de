package driver

import (
	"context"
	"errors"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/internal/database"
	"porukam/server/internal/job"
	"porukam/server/internal/model"
)

// ListJobs returns the job that removes the photo files that a crash or a rolled-back upload left behind.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "remove_unused_photos", Interval: time.Hour, Run: s.removeAllUnusedPhotos}}
}

func (s *Service) removeUnusedPhotosAfterCommit(tx *gorm.DB, driverID uuid.UUID) {
	database.AfterCommit(tx, func(ctx context.Context) {
		fileNames, err := s.listPhotos()
		if err == nil {
			err = s.removeUnusedPhotos(ctx, driverID, fileNames[driverID])
		}
		if err != nil {
			slog.ErrorContext(ctx, "unused licence photos not removed; the cleanup job retries", "error", err)
		}
	})
}

func (s *Service) removeAllUnusedPhotos(ctx context.Context) error {
	fileNames, err := s.listPhotos()
	if err != nil {
		return err
	}
	var profiles []model.DriverProfile
	if err := s.DB.WithContext(ctx).Select("user_id", "licence_photo").Find(&profiles).Error; err != nil {
		return err
	}
	for _, profile := range profiles {
		if unusedNames := excludeCurrentPhoto(fileNames[profile.UserID], profile); len(unusedNames) > 0 {
			err = errors.Join(err, s.removeUnusedPhotos(ctx, profile.UserID, unusedNames))
		}
	}
	return err
}

// listPhotos returns the file names in the upload directory by driver id.
func (s *Service) listPhotos() (map[uuid.UUID][]string, error) {
	entries, err := os.ReadDir(s.UploadDirectory)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	fileNames := map[uuid.UUID][]string{}
	for _, entry := range entries {
		prefix, _, _ := strings.Cut(entry.Name(), photoNameSeparator)
		if driverID, err := uuid.Parse(prefix); err == nil {
			fileNames[driverID] = append(fileNames[driverID], entry.Name())
		}
	}
	return fileNames, err
}

// removeUnusedPhotos removes those of fileNames that are not the driver's photo.
// An upload writes its file under the lock of the users row, so waiting for that lock protects an uncommitted file.
func (s *Service) removeUnusedPhotos(ctx context.Context, driverID uuid.UUID, fileNames []string) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT FROM users WHERE id = ? FOR SHARE", driverID).Error; err != nil {
			return err
		}
		profile, err := findProfile(tx, driverID)
		if err != nil {
			return err
		}
		for _, fileName := range excludeCurrentPhoto(fileNames, profile) {
			if err := os.Remove(filepath.Join(s.UploadDirectory, fileName)); err != nil && !errors.Is(err, fs.ErrNotExist) {
				return err
			}
		}
		return nil
	})
}

func excludeCurrentPhoto(fileNames []string, profile model.DriverProfile) (unusedNames []string) {
	for _, fileName := range fileNames {
		if profile.LicencePhoto == nil || fileName != *profile.LicencePhoto {
			unusedNames = append(unusedNames, fileName)
		}
	}
	return unusedNames
}
