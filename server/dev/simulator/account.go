package simulator

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
)

// phonePrefix marks simulated users. No real number starts with it, so nobody can sign in as one or be called.
const phonePrefix = "+7000"

var (
	passengerNames = []string{"Мария", "Павел"}
	driverNames    = []string{"Алексей", "Игорь", "Марина", "Руслан", "Виктор", "Олег", "Наталья", "Тимур"}
	cars           = []api.DriverProfileRequest{
		{CarMake: "Hyundai", CarModel: "Solaris", CarColor: "silver"},
		{CarMake: "Skoda", CarModel: "Octavia", CarColor: "black"},
		{CarMake: "Lada", CarModel: "Vesta", CarColor: "red"},
		{CarMake: "Volkswagen", CarModel: "Polo", CarColor: "blue"},
		{CarMake: "Renault", CarModel: "Logan", CarColor: "white"},
		{CarMake: "Toyota", CarModel: "Camry", CarColor: "grey"},
	}
	plateLetters    = []rune("АВЕКМНОРСТУХ")
	regionsByCityID = map[string]string{
		"volgograd": "34", "kamyshin": "134", "kasimov": "162", "nizhnevartovsk": "86", "obninsk": "40",
		"rubtsovsk": "22", "ryazan": "62", "salekhard": "89", "smolensk": "67", "shadrinsk": "45",
	}
)

type account struct {
	client apiclient.Client
	user   api.User
}

func get[Result any](ctx context.Context, caller account, path string) (Result, error) {
	return apiclient.Call[Result](ctx, caller.client, apiclient.Request{Method: http.MethodGet, Path: path})
}

// send makes a request whose response the next step reads again.
func (a account) send(ctx context.Context, method, path string, body any) error {
	request := apiclient.Request{Method: method, Path: path, Body: body, Header: apiclient.NewIdempotencyHeader(rand.Text())}
	_, err := apiclient.Call[any](ctx, a.client, request)
	return err
}

func (s *Simulator) signInPassenger(ctx context.Context, cityID string, cityIndex, index int) (account, error) {
	phone := fmt.Sprintf("%s%02d1%04d", phonePrefix, cityIndex, index)
	return s.signIn(ctx, phone, api.SignUpRequest{Name: passengerNames[index], Role: api.RolePassenger, CityID: cityID})
}

// signInDriver leaves an existing profile as it is, so that an operator's decision survives a restart.
func (s *Simulator) signInDriver(ctx context.Context, cityID string, cityIndex, index int) (account, error) {
	phone := fmt.Sprintf("%s%02d2%04d", phonePrefix, cityIndex, index)
	driver, err := s.signIn(ctx, phone, api.SignUpRequest{Name: driverNames[index%len(driverNames)], Role: api.RoleDriver, CityID: cityID})
	if err != nil {
		return driver, err
	}
	profile, err := get[api.DriverProfile](ctx, driver, "/driver/profile")
	isNew := hasStatus(err, http.StatusNotFound)
	if isNew {
		err = driver.send(ctx, http.MethodPut, "/driver/profile", newProfileRequest(cityID, cityIndex, index))
	}
	if err == nil && (isNew || profile.Status == api.DriverStatusPending) {
		err = driver.send(ctx, http.MethodPost, "/dev/drivers/"+driver.user.ID.String()+"/approve", nil)
	}
	return driver, err
}

func (s *Simulator) signIn(ctx context.Context, phone string, signUp api.SignUpRequest) (account, error) {
	token, err := s.server.Auth.CreateSession(ctx, phone)
	if err != nil {
		return account{}, err
	}
	signedIn := account{client: apiclient.Client{BaseURL: s.server.URL, Token: token, HTTP: s.httpClient}}
	signedIn.user, err = get[api.User](ctx, signedIn, "/me")
	if hasStatus(err, http.StatusForbidden) {
		signedIn.user, err = apiclient.Call[api.User](ctx, signedIn.client, apiclient.Request{Method: http.MethodPost, Path: "/me", Body: signUp})
	}
	return signedIn, err
}

func newProfileRequest(cityID string, cityIndex, index int) api.DriverProfileRequest {
	getLetter := func(step int) rune { return plateLetters[(index*step+step)%len(plateLetters)] }
	request := cars[index%len(cars)]
	request.Plate = fmt.Sprintf("%c%03d%c%c%s", getLetter(5), (index*137+416)%999+1, getLetter(7), getLetter(11), regionsByCityID[cityID])
	request.LicenceNo = fmt.Sprintf("99%02d%06d", cityIndex, index)
	return request
}
