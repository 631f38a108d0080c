title: توست بالجبن
aliases: [ساندويتش جبن, سندوتش جبنة سايحة, توست بالجبنة, Grilled Cheese Sandwich]
about: توست محمّر في المقلاة وقلبه جبن ذائب. النار الهادئة تذيب الجبن قبل أن يحترق الخبز.
course: breakfast
labels: [classic, kids]
serves: 2
minutes: {prep: 5, cook: 7}
picture: sandwich golden
steps:
- do: ندهن وجهًا واحدًا من كل شريحة توست بالزبدة.
  add: [toast 4 or gluten-free-bread 120 g, butter 20 g or olive-oil 1.5 tbsp (طرية)]
- do: نضع الجبن بين كل شريحتين، ووجه الزبدة إلى الخارج.
  add: [cheddar 100 g or mozzarella or vegan-cheese (مبشور)]
- do: نحمّر الساندويتش في مقلاة على نار بين الهادئة والمتوسطة 3 دقائق لكل وجه، ونضغطه قليلًا بملعقة عريضة.
  timer: 3
  skill: [pan-fry]
  cue: يصير الخبز ذهبيًا ويسيل الجبن عند الحواف.
