package order

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
	"porukam/server/internal/usertext"
)

// CreateOrder stores a searching order and sends it to the eligible drivers near its pickup.
func (s *Service) CreateOrder(ctx context.Context, passengerID uuid.UUID, request api.OrderRequest) (api.Order, error) {
	if err := cleanTexts(&request); err != nil {
		return api.Order{}, err
	}
	var views orderViews
	err := s.transact(ctx, func(c *change) error {
		order, err := c.prepareOrder(passengerID, request)
		if err != nil {
			return err
		}
		// The search for drivers fills in the number, so that the INSERT can travel with the commit.
		if err := database.Defer(c.tx).Raw("SELECT nextval('orders_number_seq')").Take(&order.Number).Error; err != nil {
			return err
		}
		drivers, err := c.findEligibleDriversAround(c.tx, toPoint(order.Pickup), order.RadiusM)
		if err != nil {
			return err
		}
		recipients := selectNewRecipients(order, drivers)
		order.RecipientIDs = listDriverIDs(recipients)
		if err := c.insertOrder(&order); err != nil {
			return err
		}

		c.addTimelineEntry(order.ID, model.TimelineEntry{Kind: api.TimelineKindCreated, Actor: api.ActorPassenger, Amount: &order.OfferedPrice})
		c.addFeedEvents(order, recipients, nil)
		views, err = c.announceOrder(order)
		return err
	})
	return views.passenger, err
}

// insertOrder defers the INSERT of an order that has its number. Create would wait for it, to read that column back.
func (c *change) insertOrder(order *model.Order) error {
	insert := c.tx.Session(&gorm.Session{DryRun: true}).Create(order)
	if insert.Error != nil {
		return insert.Error
	}
	return database.ExecDeferred(c.tx, insert.Statement.SQL.String(), insert.Statement.Vars...)
}

// prepareOrder locks the passenger, checks the request and returns the order without recipients.
func (c *change) prepareOrder(passengerID uuid.UUID, request api.OrderRequest) (model.Order, error) {
	if _, err := lockUser(c.tx, passengerID, api.RolePassenger); err != nil {
		return model.Order{}, err
	}
	account, err := loadAccountState(c.tx, passengerID)
	if err != nil {
		return model.Order{}, err
	}
	if err := account.checkNoOpenOrders(); err != nil {
		return model.Order{}, err
	}
	if err := c.checkPaymentMethod(request.PaymentMethod, account); err != nil {
		return model.Order{}, err
	}
	quote, err := c.calculateQuote(account.CityID, account.MinFare, request.Pickup, request.Dropoff)
	if err != nil {
		return model.Order{}, err
	}
	if err := apperror.CheckRange("offeredPrice", request.OfferedPrice, quote.MinPrice, quote.MaxPrice); err != nil {
		return model.Order{}, err
	}

	now := c.getTime()
	return model.Order{
		ID: model.NewID(), Version: 1, PassengerID: passengerID, CityID: account.CityID,
		Pickup: request.Pickup, Dropoff: request.Dropoff, EntranceNumber: request.EntranceNumber, Comment: request.Comment,
		DistanceM: quote.DistanceM, DurationS: quote.DurationS, Polyline: quote.Polyline,
		UsesFerry: quote.UsesFerry, UsesWinterRoad: quote.UsesWinterRoad,
		SuggestedFare: quote.SuggestedFare, OfferedPrice: request.OfferedPrice, PaymentMethod: request.PaymentMethod,
		UseBonus: isTrue(request.UseBonus), AutoAccept: isTrue(request.AutoAccept), ExcludedDriverID: request.ExcludedDriverID,
		Status: api.OrderStatusSearching, RadiusM: initialRadiusM, CreatedAt: now, ExpiresAt: now.Add(searchDuration),
	}, nil
}

func (s *Service) checkPaymentMethod(method api.PaymentMethod, account accountState) error {
	switch {
	case method != api.PaymentMethodCard:
		return nil
	case !s.AreCardsEnabled:
		return apperror.New(api.ErrorCodeCardsUnavailable, "the service is cash-only")
	case !account.HasCard:
		return apperror.NewInvalidField("paymentMethod", api.FieldErrorCodeCardRequired, "paymentMethod card needs a linked card", nil)
	default:
		return nil
	}
}

// lockUser excludes a concurrent change of role, city or driver status, and checks the role again under the lock.
func lockUser(tx *gorm.DB, userID uuid.UUID, role api.Role) (model.User, error) {
	user, err := auth.LockUser(tx, userID)
	if err == nil && user.Role != role {
		err = apperror.New(api.ErrorCodeForbidden, "the user is no longer a %s", role)
	}
	return user, err
}

func cleanTexts(request *api.OrderRequest) (err error) {
	request.Comment, request.EntranceNumber = usertext.TrimOptional(request.Comment), usertext.TrimOptional(request.EntranceNumber)
	if request.Pickup.Label, err = usertext.CleanLine("pickup.label", request.Pickup.Label); err != nil {
		return err
	}
	request.Dropoff.Label, err = usertext.CleanLine("dropoff.label", request.Dropoff.Label)
	return err
}

func isTrue(flag *bool) bool {
	return flag != nil && *flag
}
