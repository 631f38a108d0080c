title: سلطة الجرجير بالبارميزان
aliases: [سلطة روكا إيطالية, Rocket and Parmesan Salad]
about: ترافق المشويات في إيطاليا، ويوازن البلسمي فيها حدة الجرجير.
course: salad
serves: 4
minutes: {prep: 10}
picture: salad green
steps:
- do: نخلط زيت الزيتون والخل البلسمي والملح في وعاء واسع.
  add: [olive-oil 3 tbsp, balsamic-vinegar 1 tbsp, salt 0.25 tsp]
- do: نقلّب فيه الجرجير والطماطم عند التقديم.
  add: [arugula 150 g (مغسول ومجفف), cherry-tomato 200 g (أنصاف)]
  skill: [dress]
- do: نقشر البارميزان فوقها رقائق، وننثر الصنوبر.
  add: [parmesan 60 g, pine-nut 20 g optional]
