title: سلطة خضراء
aliases: [سلطة خضار, سلطة خضرا, سلطة خس وخيار وطماطم, Green Salad]
about: خس وخيار وطماطم بالليمون وزيت الزيتون، ترافق أي غداء.
course: salad
labels: [classic]
serves: 4
minutes: {prep: 15}
picture: salad green
steps:
- do: نغسل الخس ورقة ورقة ونجففه جيدًا، ثم نقطعه شرائح عريضة في وعاء كبير.
  add: [lettuce 0.5]
  skill: [chop]
- do: نغسل باقي الخضار، ونقطع الخيار أنصاف دوائر والطماطم والفلفل مكعبات، ونفرم البصل الأخضر والبقدونس، ونضعها فوق الخس.
  add: [cucumber 3, tomato 2, green-bell-pepper 1, green-onion 2 optional, parsley 0.5]
- do: نخلط عصير الليمون وزيت الزيتون والملح في كوب، ونصبها على السلطة ونقلّبها عند التقديم كي لا تذبل.
  add: [lemon-juice 2 tbsp, olive-oil 3 tbsp, salt 0.5 tsp]
  skill: [dress]
