package order

import (
	"porukam/server/api"
	"porukam/server/internal/apperror"
)

// Another user's order or offer is reported as missing, so that its existence stays private.
var (
	errOrderNotFound    = apperror.NewNotFound("order")
	errOfferNotFound    = apperror.NewNotFound("offer")
	errOfferUnavailable = apperror.New(api.ErrorCodeOfferUnavailable, "the offer is no longer open, or its driver is no longer available")
)
