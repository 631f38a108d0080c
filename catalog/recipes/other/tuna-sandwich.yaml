title: ساندويتش تونة
aliases: [سندوتش تونة, تونة بالمايونيز, توست بالتونة, Tuna Sandwich]
about: تونة بالمايونيز والليمون بين شريحتي توست، تجهز في دقائق بلا نار.
course: main
labels: [classic, kids]
serves: 2
minutes: {prep: 10}
picture: sandwich cream
steps:
- do: نصفّي التونة ونضغطها بالشوكة حتى لا يبقى فيها سائل يبلل الخبز.
  add: [canned-tuna 1 or cooked-chicken 130 g]
- do: نخلطها بالمايونيز وعصير الليمون والبصل الأخضر والذرة والفلفل الأسود.
  add: [mayonnaise 2 tbsp or vegan-mayonnaise, lemon-juice 2 tsp, green-onion 1 (مفروم), corn 40 g optional (معلبة), black-pepper pinch]
- do: نضع الخس على نصف شرائح التوست، ونفرد فوقه الحشوة ثم الخيار، ونغطيها بباقي الشرائح ونقطعها مثلثات.
  add: [toast 4 or gluten-free-bread 120 g, lettuce 30 g, cucumber 0.5 (شرائح رقيقة)]
