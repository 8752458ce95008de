package httpapi_test

import (
	"encoding/json"
	"maps"
	"math"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/testserver"
)

const specialCharacters = `%_'\"<&`

var oversizedText = strings.Repeat("я", 1000)

// replacements are put in place of one body field, one parameter or the whole body at a time.
type replacements struct {
	fields     []any
	parameters []string
	bodies     []string
}

func TestMalformedValuesGetAClientError(t *testing.T) {
	t.Parallel()
	malformed := replacements{
		fields:     []any{nil, []any{}, "\x00", oversizedText, json.Number("1e400")},
		parameters: []string{"\x00", "\xff", oversizedText},
		bodies:     []string{`{`, `[]`, `"text"`, "\xff\xfe", `{"padding":"` + strings.Repeat("x", 20_000) + `"}`},
	}

	sendVariants(t, malformed, func(actualStatus int) bool { return actualStatus/100 == 4 })
}

func TestExtremeValuesCauseNoServerError(t *testing.T) {
	t.Parallel()
	extreme := replacements{
		fields:     []any{" ", specialCharacters, -1, 0, 0.5, 90, -180, math.MaxInt32 + 1, math.MaxInt64},
		parameters: []string{" ", specialCharacters, "-1", "90", "-180", "NaN", "9223372036854775807", "MWU0MDA", "bnVsbA"},
		bodies:     []string{"", "null", "{}"},
	}

	sendVariants(t, extreme, func(actualStatus int) bool { return actualStatus < http.StatusInternalServerError })
}

// sendVariants calls every operation as a role that may call it, with each replacement in each position.
func sendVariants(t *testing.T, replacements replacements, isExpected func(actualStatus int) bool) {
	server := testserver.Start(t)
	for _, operation := range listOperations() {
		if len(operation.Parameters) == 0 && operation.RequestBody == nil {
			continue
		}
		caller := callerFactories[operation.listRoles()[0]](server)
		id := createSubject(server, operation, caller)
		for _, request := range listVariants(operation, id, replacements) {
			response := caller.Send(request)
			if response.Status == http.StatusTooManyRequests {
				server.Clock.Advance(time.Minute)
				response = caller.Send(request)
			}
			assert.True(t, isExpected(response.Status), "%s %.200s %.300s: %d", request.Method, request.Path, request.Body, response.Status)
		}
	}
}

// createSubject returns the id of a driver or a searching order, so that a request reaches the domain code instead of ending with 404.
func createSubject(server *testserver.Server, operation specOperation, caller *testserver.Client) string {
	switch {
	case strings.HasPrefix(operation.pathPattern, "/operator/drivers/"):
		return server.CreateOnlineDriver().User.ID.String()
	case strings.Contains(operation.pathPattern, "/orders/{id}"):
		passenger := caller
		if caller.User.Role != api.RolePassenger {
			passenger = server.CreatePassenger()
		}
		return passenger.CreateOrder(testserver.NewOrderRequest(200)).ID.String()
	default:
		return unknownID
	}
}

func listVariants(operation specOperation, id string, replacements replacements) []apiclient.Request {
	parameters := map[string]string{}
	for _, parameter := range operation.Parameters {
		if parameter.Value.Required {
			parameters[parameter.Value.Name] = strings.Trim(string(encodeJSON(newValidValue(parameter.Value.Name, parameter.Value.Schema.Value))), `"`)
		}
	}
	if _, hasID := parameters["id"]; hasID {
		parameters["id"] = id
	}
	var body any
	if operation.RequestBody != nil {
		if content := operation.RequestBody.Value.Content["application/json"]; content != nil {
			body = newValidValue("", content.Schema.Value)
		}
	}

	var variants []apiclient.Request
	for _, parameter := range operation.Parameters {
		for _, replacement := range replacements.parameters {
			changed := maps.Clone(parameters)
			changed[parameter.Value.Name] = replacement
			variants = append(variants, newVariant(operation, changed, encodeJSON(body)))
		}
	}
	if operation.RequestBody != nil {
		for _, replacement := range replacements.bodies {
			variants = append(variants, newVariant(operation, parameters, []byte(replacement)))
		}
	}
	for _, changed := range replaceEachField(body, replacements.fields) {
		variants = append(variants, newVariant(operation, parameters, encodeJSON(changed)))
	}
	return variants
}

func newVariant(operation specOperation, parameters map[string]string, body []byte) apiclient.Request {
	path, query := operation.pathPattern, url.Values{}
	for name, value := range parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	return apiclient.Request{Method: operation.method, Path: path + "?" + query.Encode(), Body: body}
}

// replaceEachField returns one copy of value for every nested field and replacement.
func replaceEachField(value any, replacements []any) []any {
	object, _ := value.(map[string]any)
	var copies []any
	for name, member := range object {
		for _, replacement := range append(replaceEachField(member, replacements), replacements...) {
			changed := maps.Clone(object)
			changed[name] = replacement
			copies = append(copies, changed)
		}
	}
	return copies
}

// validValues has the fields for which the domain code needs more than the schema says.
var validValues = map[string]any{
	"phone": "+79000000009", "code": "123456", "cityId": testserver.CityID, "lat": testserver.Pickup.Lat, "lon": testserver.Pickup.Lon,
	"dropoff":      map[string]any{"label": testserver.Dropoff.Label, "lat": testserver.Dropoff.Lat, "lon": testserver.Dropoff.Lon},
	"offeredPrice": 200, "price": 200, "paymentMethod": "cash", "plate": "А123ВС62", "licenceNo": "6200000000",
}

func newValidValue(name string, schema *openapi3.Schema) any {
	if value, isKnown := validValues[name]; isKnown {
		return value
	}
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		object := map[string]any{}
		for name, property := range schema.Properties {
			object[name] = newValidValue(name, property.Value)
		}
		return object
	case schema.Format == "uuid":
		return unknownID
	case schema.Format == "date-time":
		return testserver.StartTime
	case schema.Type.Is("string"):
		return "текст"
	case schema.Type.Is("boolean"):
		return true
	default:
		return 1
	}
}

func encodeJSON(value any) []byte {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}
