title: سلطة يونانية
aliases: [جريك سلاط, سلطة الفيتا, Greek Salad]
about: سلطة القرى اليونانية، قطعها كبيرة ولا خس فيها.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 15}
picture: salad red
steps:
- do: نقطّع الطماطم والخيار قطعًا كبيرة، والبصل والفلفل حلقات.
  add: [tomato 4, cucumber 2, red-onion 0.5, green-bell-pepper 1]
  skill: [chop]
- do: نقلّبها مع الزيتون والخل والملح.
  add: [black-olive 16, grape-vinegar 1 tbsp, salt 0.25 tsp]
- do: نضع الفيتا فوقها، ونصب زيت الزيتون ونرش الأوريغانو.
  add: [feta 180 g or vegan-cheese, olive-oil 4 tbsp, oregano 1 tsp]
