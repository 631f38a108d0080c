title: دقة يمنية باللحم
aliases: [لحم دقة, دقة لحم, Yemeni Minced Meat Daqqa]
about: الدقة في اليمن هي اللحم المفروم، يُطهى ناشفًا ويُغرف بالخبز أو يُضاف إلى السلتة.
course: main
serves: 4
minutes: {prep: 10, cook: 25}
picture: saute brown
steps:
- do: نقلّب اللحم والبصل في الزيت على نار عالية 10 دقائق.
  add: [minced-beef 500 g, onion 2 (مفروم), vegetable-oil 2 tbsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضيف الثوم والبطاطس والطماطم والحوائج والملح والماء، ونغطي على نار متوسطة 15 دقيقة.
  add: [garlic 3, potato 1 (مكعبات دقيقة), tomato 2 (مفرومة), hawaij 2 tsp, salt 1 tsp, water 0.5 cup]
  timer: 15
  skill: [simmer]
  cue: تلين البطاطس ويجف السائل.
- do: نقلب فيها الفلفل الحار والكراث ونقدمها.
  add: [green-chili 1 (مفروم), baladi-leek 30 g (مفروم)]
