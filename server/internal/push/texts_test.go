package push

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
)

func TestEveryKindHasATextWithTheSameArgumentsInBothLanguages(t *testing.T) {
	for _, value := range api.GetSchema("PushKind").Enum {
		kind := api.PushKind(value.(string))
		russian, english := textsByLanguage[api.LanguageRu][kind], textsByLanguage[api.LanguageEn][kind]

		assert.NotContains(t, []string{russian.title, russian.bodyFormat, english.title, english.bodyFormat}, "", kind)
		assert.Equal(t, strings.Count(english.bodyFormat, "%"), strings.Count(russian.bodyFormat, "%"), kind)
	}
}
