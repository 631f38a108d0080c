title: عصير ليمون
aliases: [عصير الليمون, ليمونادة, عصير حامض, عصير لمون, Lemonade]
about: ليمون وسكر وماء بارد، بلا خلاط. يُذاب السكر قبل الثلج كي لا يرسب.
course: drink
labels: [classic]
serves: 4
minutes: {prep: 10}
picture: cold-drink yellow
steps:
- do: نعصر الليمون في إبريق برفق كي لا يصير مرًّا، ونرفع البذور.
  add: [lemon 4 or lime 7]
- do: نضيف السكر ونصف الماء ونقلّب جيدًا.
  add: [sugar 100 g, water 4 cup]
  cue: لا تبقى حبات سكر في القاع.
- do: نضيف باقي الماء ونذوقه لنضبط حلاوته، ونقدّمه بالثلج والنعناع.
  add: [ice, mint 5 g optional]
