package democity

import (
	"cmp"
	"slices"
	"strings"
)

// avenueNames are the same in every demo city. Each avenue starts at the central square, and no other road shares its name.
var avenueNames = []string{"улица Ленина", "Советская улица", "Первомайский проспект", "улица Есенина", "улица Гагарина"}

var streetEponyms = strings.Split("Пушкина,Горького,Чехова,Лермонтова,Толстого,Гоголя,Некрасова,Тургенева,Маяковского,"+
	"Чкалова,Циолковского,Королёва,Курчатова,Ломоносова,Менделеева,Павлова,Попова,Мичурина,Тимирязева,Пирогова,Суворова,"+
	"Кутузова,Нахимова,Ушакова,Жукова,Рокоссовского,Ватутина,Матросова,Гастелло,Чапаева,Фрунзе,Кирова,Калинина,Свердлова,"+
	"Маркса,Энгельса,Герцена,Белинского,Радищева,Грибоедова,Крылова,Островского,Достоевского,Чайковского,Глинки,Репина,"+
	"Сурикова,Шишкина,Левитана,Титова,Комарова,Терешковой,Мира,Победы,Свободы,Дружбы,Труда,Строителей,Космонавтов,"+
	"Энергетиков,Новосёлов,Молодёжи,Связистов,Декабристов,Металлургов,Энтузиастов,8 Марта,9 Мая,50 лет Октября,"+
	"Льва Яшина,Дмитрия Донского,Александра Невского,Бунина,Блока,Тютчева,Шолохова,Вавилова,Баумана,Щорса,Седова", ",")

var streetAdjectives = strings.Fields(`Центральная Школьная Садовая Лесная Полевая Луговая Молодёжная Зелёная Новая Почтовая
	Соборная Вокзальная Заводская Октябрьская Комсомольская Пионерская Московская Парковая Солнечная Северная Южная Западная
	Восточная Берёзовая Сосновая Липовая Кленовая Рябиновая Вишнёвая Яблоневая Сиреневая Цветочная Весенняя Осенняя Озёрная
	Речная Родниковая Нагорная Овражная Степная Дачная Спортивная Театральная Музейная Библиотечная Больничная Торговая
	Рыночная Ямская Кузнечная Гончарная Мельничная Каменная Кирпичная Фабричная Рабочая Трудовая Транспортная Дорожная
	Станционная Железнодорожная Промышленная Строительная Кооперативная Пролетарская Красная Гражданская Народная Юбилейная
	Тихая Светлая Широкая Высокая Никольская Троицкая Покровская Успенская Введенская Сенная Слободская`)

// poiTemplates are repeated across the town. None is the name of a real business.
var poiTemplates = []struct{ key, value, name string }{
	{"shop", "mall", "ТЦ «Центральный»"},
	{"amenity", "theatre", "Драматический театр"},
	{"tourism", "hotel", "Гостиница «Юбилейная»"},
	{"amenity", "hospital", "Городская больница № 1"},
	{"tourism", "museum", "Краеведческий музей"},
	{"amenity", "marketplace", "Центральный рынок"},
	{"amenity", "cinema", "Кинотеатр «Октябрь»"},
	{"amenity", "university", "Политехнический институт"},
	{"amenity", "cafe", "Кафе «Самовар»"},
	{"amenity", "restaurant", "Ресторан «Причал»"},
	{"amenity", "pharmacy", "Аптека «Здоровье»"},
	{"amenity", "school", "Школа № 1"},
	{"amenity", "school", "Школа № 7"},
	{"amenity", "clinic", "Поликлиника № 2"},
	{"amenity", "post_office", "Главпочтамт"},
	{"leisure", "stadium", "Стадион «Труд»"},
	{"leisure", "sports_centre", "Бассейн «Волна»"},
	{"shop", "supermarket", "Универсам «Берёзка»"},
	{"shop", "mall", "ТЦ «Радуга»"},
	{"amenity", "library", "Городская библиотека"},
	{"amenity", "pharmacy", "Аптека «Здоровье»"},
	{"shop", "supermarket", "Универсам «Берёзка»"},
	{"amenity", "kindergarten", "Детский сад «Ромашка»"},
	{"amenity", "hospital", "Детская больница"},
}

var parkNames = []string{"Городской сад", "Парк Победы", "Детский парк", "Сквер Строителей", "Берёзовая роща"}

// nameRoads names the town's streets. Roads near the centre and main roads get the plainest names.
func (t *town) nameRoads() {
	names := t.listStreetNames()
	unnamed := slices.DeleteFunc(slices.Clone(t.roads), func(road *road) bool { return road.name != "" || len(road.houses) == 0 })
	getRank := func(road *road) float64 {
		if road.class == classSecondary {
			return 0
		}
		return road.line[0].length()
	}
	slices.SortStableFunc(unnamed, func(a, b *road) int { return cmp.Compare(getRank(a), getRank(b)) })
	for index, road := range unnamed {
		road.name = names[index]
	}
}

func (t *town) listStreetNames() []string {
	var names []string
	for _, patterns := range [][2]string{{"улица *", "* улица"}, {"переулок *", "2-я * улица"}, {"проезд *", "3-я * улица"}, {"тупик *", "4-я * улица"}} {
		var group []string
		for _, eponym := range streetEponyms {
			group = append(group, strings.Replace(patterns[0], "*", eponym, 1))
		}
		for _, adjective := range streetAdjectives {
			group = append(group, strings.Replace(patterns[1], "*", adjective, 1))
		}
		t.random.Shuffle(len(group), func(a, b int) { group[a], group[b] = group[b], group[a] })
		names = append(names, group...)
	}
	return names
}
