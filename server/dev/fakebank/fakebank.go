// Package fakebank is the dev payment provider.
package fakebank

import (
	"github.com/gin-gonic/gin"

	"porukam/server/internal/payment"
)

// Gateway implements payment.Gateway.
type Gateway struct{}

// New returns a provider whose hosted form is under baseURL.
func New(baseURL string) *Gateway {
	return &Gateway{}
}

// RegisterRoutes adds the hosted form to the /dev group.
func (g *Gateway) RegisterRoutes(routes gin.IRouter, payments *payment.Service) {}
