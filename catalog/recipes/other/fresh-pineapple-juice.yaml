title: عصير أناناس
aliases: [عصير الأناناس الطازج, أناناس فريش, Fresh Pineapple Juice]
about: الثمرة الناضجة تفوح رائحتها من قاعدتها، ولا تكاد تحتاج إلى تحلية.
course: drink
serves: 4
minutes: {prep: 12}
equipment: [خلاط, مصفاة]
picture: cold-drink yellow
steps:
- do: نقطع الأناناس مكعبات، بعد تقشيره ونزع عيونه وقلبه القاسي إن كان طازجًا.
  add: [pineapple 700 g or canned-pineapple (وزنه بعد التقشير)]
  skill: [chop]
- do: نضربه في الخلاط مع الماء والزنجبيل حتى لا تبقى قطع.
  add: [water 400 ml (بارد), ginger 5 g optional]
  skill: [blend]
- do: نمرّره من المصفاة لنتخلص من أليافه، ونذيب فيه السكر ونصبّه على الثلج.
  add: [sugar 2 tbsp optional, ice optional]
