title: سلطة همبا
aliases: [سلطة أمبا خضراء, سلطة مانجو عمانية, Gulf Green Mango Salad]
about: الهمبا هو المانجو، ويُؤكل أخضر بالملح والفلفل أول الصيف في عمان والإمارات.
course: salad
serves: 4
minutes: {prep: 12, wait: 10}
picture: salad green
steps:
- do: نقشر المانجو الأخضر ونقطعه أعوادًا، ونقطع البصل شرائح رفيعة.
  add: [green-mango 2, red-onion 0.5]
  skill: [chop]
- do: نقلبهما بالشطة والملح وعصير الليمون، ونتركهما 10 دقائق.
  add: [chili-powder 0.5 tsp, salt 0.75 tsp, lime-juice 1 tbsp]
  wait: 10
  skill: [dress]
