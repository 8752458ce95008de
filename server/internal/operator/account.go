package operator

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
	"porukam/server/internal/usertext"
)

const (
	minPasswordLength = 12
	// bcrypt ignores the bytes after these.
	maxPasswordBytes = 72
)

// ErrLoginTaken means that another operator has the login.
var ErrLoginTaken = errors.New("an operator with this login already exists")

var loginPattern = regexp.MustCompile(`^[a-z0-9._@-]{1,100}$`)

type account struct {
	ID           uuid.UUID
	Login        string
	Name         string
	PasswordHash string
	CreatedAt    time.Time
}

func (account) TableName() string { return "operators" }

func (a account) toAPI() api.Operator {
	return api.Operator{ID: a.ID, Login: a.Login, Name: a.Name}
}

// CreateOperator creates an account. name appears beside the operator's actions.
func (s *Service) CreateOperator(ctx context.Context, login, name, password string) error {
	login = normalizeLogin(login)
	if !loginPattern.MatchString(login) {
		return fmt.Errorf("login %q must be 1 to 100 Latin letters, digits or the characters . _ @ -", login)
	}
	name, err := usertext.CleanLine("name", name)
	if err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Create(&account{ID: model.NewID(), Login: login, Name: name, PasswordHash: passwordHash, CreatedAt: s.Clock.Now()}).Error
	if database.IsUniqueViolation(err, "operators_one_per_login") {
		return ErrLoginTaken
	}
	return err
}

// SetPassword replaces an operator's password and ends their sessions. It also enables a disabled operator.
func (s *Service) SetPassword(ctx context.Context, login, password string) error {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	return s.replacePasswordHash(ctx, login, passwordHash)
}

// DisableOperator ends an operator's sessions and refuses their sign-in until SetPassword.
func (s *Service) DisableOperator(ctx context.Context, login string) error {
	return s.replacePasswordHash(ctx, login, "")
}

func (s *Service) replacePasswordHash(ctx context.Context, login, passwordHash string) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		var operator account
		if err := tx.Take(&operator, "login = ?", normalizeLogin(login)).Error; err != nil {
			return database.MapNotFound(err, "operator "+login)
		}
		if err := tx.Model(&operator).Update("password_hash", passwordHash).Error; err != nil {
			return err
		}
		return tx.Delete(&operatorSession{}, "operator_id = ?", operator.ID).Error
	})
}

func (s *Service) hashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		return "", fmt.Errorf("password must have at least %d characters and at most %d bytes", minPasswordLength, maxPasswordBytes)
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.AuthConfig.BcryptCost)
	return string(passwordHash), err
}

func normalizeLogin(login string) string {
	return strings.ToLower(strings.TrimSpace(login))
}
