title: ساندويتش سكلانس
aliases: [سكلانس, حلاوة بالقشطة والمربى, Sakalans Sandwich]
about: تحلية عربات الكبدة، حلاوة وقشطة ومربى وعسل في رغيف فينو واحد.
course: sweet
serves: 4
minutes: {prep: 6}
picture: sandwich cream
steps:
- do: نشق الخبز طوليًا وندهنه بالقشطة.
  add: [bread-roll 4 (فينو), qishta 120 g]
- do: نفتت فوقها الحلاوة الطحينية.
  add: [halva 120 g]
- do: نضيف المربى والعسل، ونغلقه ونضغطه قليلًا.
  add: [strawberry-jam 4 tbsp, honey 4 tsp]
