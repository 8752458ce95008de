package devserver

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/dev/democity"
	"porukam/server/dev/seed"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/httpapi"
	"porukam/server/internal/job"
)

func (s *Server) registerRoutes(previewDirectory string) {
	routes := s.Router.Group("/dev")
	routes.GET("/sms", respondWithJSON(s.getLastSMS))
	routes.GET("/logins", respondWithJSON(listLogins))
	routes.GET("/cities", respondWithJSON(s.listCities))
	routes.GET("/map/:cityId", respondWithJSON(s.getPreviewMap))
	routes.POST("/sessions", respondWithJSON(s.createSession))
	routes.POST("/drivers/:userId/approve", respondWithJSON(s.approveDriver))
	routes.POST("/clock/advance", respondWithJSON(s.advanceClock))
	s.Bank.RegisterRoutes(routes, s.Payments)

	if previewDirectory != "" {
		s.Router.NoRoute(gin.WrapH(http.FileServer(http.Dir(previewDirectory))))
	}
}

// AdvanceClock moves the clock and runs every job once, so that deadlines take effect before it returns.
func (s *Server) AdvanceClock(ctx context.Context, duration time.Duration) error {
	s.Clock.Advance(duration)
	return job.RunOnce(ctx, s.Jobs)
}

// respondWithJSON answers 204 when handle returns no body.
func respondWithJSON(handle func(c *gin.Context) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		body, err := handle(c)
		if err != nil {
			httpapi.AbortWithError(c, err)
			return
		}
		if body == nil {
			c.Status(http.StatusNoContent)
			return
		}
		c.JSON(http.StatusOK, body)
	}
}

func (s *Server) getLastSMS(c *gin.Context) (any, error) {
	phone := c.Query("phone")
	if phone != "" {
		var err error
		if phone, err = auth.NormalizePhone(phone); err != nil {
			return nil, err
		}
	}
	message, exists := s.SMS.FindLastSMS(phone)
	switch {
	case exists:
		return message, nil
	case phone == "":
		return nil, nil // The preview polls this route, and a browser logs every 404.
	default:
		return nil, apperror.NewNotFound("message")
	}
}

func listLogins(*gin.Context) (any, error) {
	return gin.H{"items": seed.Logins}, nil
}

func (s *Server) listCities(c *gin.Context) (any, error) {
	cities, err := s.Cities.ListCities(c.Request.Context())
	return gin.H{"items": cities}, err
}

func (s *Server) getPreviewMap(c *gin.Context) (any, error) {
	dataset, err := s.Cities.GetDataset(c.Param("cityId"))
	if err != nil {
		return nil, err
	}
	return democity.BuildPreviewMap(dataset), nil
}

func (s *Server) createSession(c *gin.Context) (any, error) {
	var body struct{ Phone string }
	if err := c.BindJSON(&body); err != nil {
		return nil, err
	}
	phone, err := auth.NormalizePhone(body.Phone)
	if err != nil {
		return nil, err
	}
	token, err := s.Auth.CreateSession(c.Request.Context(), phone)
	return gin.H{"token": token}, err
}

func (s *Server) approveDriver(c *gin.Context) (any, error) {
	userID, err := uuid.Parse(c.Param("userId"))
	if err != nil {
		return nil, apperror.NewNotFound("driver")
	}
	return gin.H{}, s.DB.Transact(c.Request.Context(), func(tx *gorm.DB) error { return s.Drivers.Approve(tx, userID) })
}

func (s *Server) advanceClock(c *gin.Context) (any, error) {
	var body struct {
		DurationS int `binding:"min=0"`
	}
	if err := c.BindJSON(&body); err != nil {
		return nil, err
	}
	err := s.AdvanceClock(c.Request.Context(), time.Duration(body.DurationS)*time.Second)
	return gin.H{"now": s.Clock.Now()}, err
}
